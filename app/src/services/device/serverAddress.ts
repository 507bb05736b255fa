import {TurboModuleRegistry, type TurboModule} from 'react-native';
import settings from '../../../app.json';

const DEVELOPMENT_PORT = 3000;

interface SourceCode extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** Whichever host served the bundle is one this phone can reach. */
const metroHost = (): string => {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
};

/** The server's origin, without a trailing slash. */
export const serverAddress = (): string => {
  if (settings.serverUrl) {
    return settings.serverUrl.replace(/\/+$/, '');
  }
  if (__DEV__) {
    return `http://${metroHost()}:${DEVELOPMENT_PORT}`;
  }
  throw new Error(
    'This build has no server. Set "serverUrl" in app/app.json and build again.',
  );
};
