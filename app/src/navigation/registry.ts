import {accountArea} from './areas/account';
import {analyticsArea} from './areas/analytics';
import {boothArea} from './areas/booth';
import {chatArea} from './areas/chat';
import {coreArea} from './areas/core';
import {libraryArea} from './areas/library';
import {ordersArea} from './areas/orders';
import {queueArea} from './areas/queue';
import {shoutoutsArea} from './areas/shoutouts';
import {tvArea} from './areas/tv';
import {venueArea} from './areas/venue';
import {vipArea} from './areas/vip';
import type {ScreenEntry, ScreenName} from './types';

/** Tabs, cards and rows appear in this order. */
const areas = [
  coreArea,
  accountArea,
  queueArea,
  boothArea,
  analyticsArea,
  venueArea,
  libraryArea,
  shoutoutsArea,
  tvArea,
  chatArea,
  ordersArea,
  vipArea,
];

export const screens = areas.flatMap(
  area => Object.entries(area.screens) as [ScreenName, ScreenEntry<object>][],
);
export const hubTabs = areas.flatMap(area => area.hubTabs ?? []);
export const consoleTabs = areas.flatMap(area => area.consoleTabs ?? []);
export const managerCards = areas.flatMap(area => area.managerCards ?? []);
export const profileRows = areas.flatMap(area => area.profileRows ?? []);
export const venueSections = areas.flatMap(area => area.venueSections ?? []);
export const listeners = areas.flatMap(area => area.listeners ?? []);
