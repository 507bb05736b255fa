import {TurboModuleRegistry} from 'react-native';
import {reportError, startCrashReports} from '.';

const mockLoaded = jest.fn();
const mockRecordError = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return {getCrashlytics: () => 'instance', recordError: mockRecordError};
});

const error = new Error('Cannot draw');

test('a build without Firebase never loads it', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
  startCrashReports();
  reportError(error);
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a build with Firebase sends the error and nothing else', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  reportError(error);
  expect(mockRecordError.mock.calls).toEqual([['instance', error]]);
});
