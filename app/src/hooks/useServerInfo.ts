import type {ServerInfo} from '@live-requests/domain/serverInfo';
import type {Venue} from '@live-requests/domain/venues/schemas';
import {useServerInfoQuery} from '../api/account';

export const useServerInfo = (): ServerInfo | undefined =>
  useServerInfoQuery(undefined, {refetchOnMountOrArgChange: false}).data;

/** Offer nothing paid unless this is true. */
export const useCanSell = (venue: Pick<Venue, 'partner'>): boolean => {
  const info = useServerInfo();
  return venue.partner && info !== undefined && info.billing !== 'off';
};
