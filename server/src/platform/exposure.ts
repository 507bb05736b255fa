import type {ServerInfo} from '@live-requests/domain/serverInfo';
import type {FastifyRequest} from 'fastify';
import type {Settings} from './settings';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/;
const PROXY_HEADERS = [
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

/** How far one request can be trusted. Strangers can reach a public server. */
export interface Exposure extends ServerInfo {
  isPublic: boolean;
}

export const isPublicServer = (settings: Settings): boolean =>
  !settings.trial &&
  (settings.publicUrl !== undefined || !LOOPBACK.test(settings.host));

export function exposureOf(
  settings: Settings,
  request: FastifyRequest,
): Exposure {
  const isPublic =
    isPublicServer(settings) ||
    PROXY_HEADERS.some(name => name in request.headers);
  return {
    isPublic,
    trial: settings.trial,
    billing: settings.billing ?? (isPublic ? 'off' : 'local'),
    linkBase:
      settings.publicUrl ??
      settings.trialUrl ??
      `${request.protocol}://${request.host}`,
  };
}
