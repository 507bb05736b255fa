import {TurboModuleRegistry} from 'react-native';
import settings from '../../../app.json';
import {serverAddress} from './serverAddress';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
  ['file:///LiveRequests.app/main.jsbundle', 'http://localhost:3000'],
])('in development, a bundle from %s talks to %s', (scriptURL, address) => {
  jest.replaceProperty(settings, 'serverUrl', '');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});
  expect(serverAddress()).toBe(address);
});

test('the setting wins, without its trailing slash', () => {
  jest.replaceProperty(settings, 'serverUrl', 'https://club.example/');
  expect(serverAddress()).toBe('https://club.example');
});

test('a release without the setting names it', () => {
  jest.replaceProperty(settings, 'serverUrl', '');
  jest.replaceProperty(globalThis as {__DEV__?: boolean}, '__DEV__', false);
  expect(serverAddress).toThrow('"serverUrl" in app/app.json');
});
