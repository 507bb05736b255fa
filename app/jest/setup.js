globalThis.WebSocket = require('ws');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Nothing is laid out under Jest, so FlashList would draw no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

// The bottom sheet gives these harmless warnings each time it opens.
const sheetNoise = /Dependencies should only be used|scrollable node handle/;
const {warn} = console;
console.warn = (message, ...rest) => {
  if (!sheetNoise.test(String(message))) {
    warn(message, ...rest);
  }
};
