import {accountArea} from './areas/account';
import {boothArea} from './areas/booth';
import {coreArea} from './areas/core';
import {libraryArea} from './areas/library';
import {queueArea} from './areas/queue';
import {venueArea} from './areas/venue';
import type {ScreenEntry, ScreenName} from './types';

/** Tabs, cards and rows appear in this order. */
const areas = [
  coreArea,
  accountArea,
  queueArea,
  venueArea,
  boothArea,
  libraryArea,
];

export const screens = areas.flatMap(
  area => Object.entries(area.screens) as [ScreenName, ScreenEntry<object>][],
);
export const hubTabs = areas.flatMap(area => area.hubTabs ?? []);
export const managerCards = areas.flatMap(area => area.managerCards ?? []);
export const venueSections = areas.flatMap(area => area.venueSections ?? []);
export const listeners = areas.flatMap(area => area.listeners ?? []);
