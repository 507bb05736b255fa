import {TurboModuleRegistry} from 'react-native';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Firebase is linked only with its config file, and throws on import without. */
const loadCrashlytics = (): Crashlytics | null =>
  TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
    ? (require('@react-native-firebase/crashlytics') as Crashlytics)
    : null;

/** Creating the instance installs its handler for uncaught errors. */
export const startCrashReports = (): void => {
  loadCrashlytics()?.getCrashlytics();
};

/** Sends the error's message and stack: no user id, attribute or log is ever set. */
export const reportError = (error: Error): void => {
  const crashlytics = loadCrashlytics();
  crashlytics?.recordError(crashlytics.getCrashlytics(), error);
};
