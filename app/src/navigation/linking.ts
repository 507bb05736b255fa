import type {LinkingOptions} from '@react-navigation/native';
import {serverAddress} from '../services/device/serverAddress';
import {hubTabs, screens} from './registry';
import type {RootParams} from './types';

const hubPaths = Object.fromEntries(hubTabs.map(({key}) => [key, key]));

export const createLinking = (): LinkingOptions<RootParams> => ({
  prefixes: ['liverequests://', serverAddress()],
  config: {
    screens: Object.fromEntries(
      screens.map(([name, {path}]) => [
        name,
        name === 'Hub' ? {path, screens: hubPaths} : path,
      ]),
    ),
  },
});
