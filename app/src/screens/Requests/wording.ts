import type {SongSuggestion} from '@live-requests/domain/library/types';
import {formatMoney} from '@live-requests/domain/money';
import {REJECT_WORDING} from '@live-requests/domain/queue/rejectReasons';
import type {
  MyRequest,
  RequestStatus,
  SongRequest,
} from '@live-requests/domain/queue/schemas';
import type {Tone} from '../../constants/palettes';
import {formatAgo} from '../../utils/time';

export type Mark = {label: string; tone: Tone};

export const BOOST_PROMISE = "Moves you up. Refunded if it isn't played.";

const STATUS_MARKS: Record<RequestStatus, Mark> = {
  queued: {label: 'Queued', tone: 'waiting'},
  playing: {label: 'Playing now', tone: 'success'},
  played: {label: 'Played', tone: 'success'},
  skipped: {label: 'Skipped', tone: 'neutral'},
  rejected: {label: 'Turned down', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const isWaiting = (request: MyRequest): boolean =>
  request.status === 'queued' && !request.withdrawn;

export const statusMark = (request: MyRequest): Mark => {
  if (request.withdrawn) {
    return {label: 'Withdrawn', tone: 'neutral'};
  }
  return isWaiting(request) && request.upNext
    ? {label: 'Up next', tone: 'info'}
    : STATUS_MARKS[request.status];
};

export const songTitle = ({hidden, title}: SongRequest): string =>
  hidden && !title ? 'Hidden song' : title;

export const supportLine = (supporters: number): string | null =>
  supporters > 1 ? `${supporters} want this` : null;

export const rejectLine = ({status, rejectReason}: MyRequest): string | null =>
  status === 'rejected' && rejectReason
    ? `DJ: ${REJECT_WORDING[rejectReason]}`
    : null;

const refundCause = ({withdrawn, status}: MyRequest): string => {
  if (withdrawn) {
    return ' because you withdrew';
  }
  return ['skipped', 'rejected', 'cancelled'].includes(status)
    ? " because it wasn't played"
    : '';
};

/** What the guest's own boosts came to. */
export const moneyLine = (
  request: MyRequest,
  currency: string,
): string | null => {
  const {paidCents, refundedCents} = request;
  const kept = paidCents - refundedCents;
  const parts = [
    kept > 0 && `You boosted ${formatMoney(kept, currency)}`,
    refundedCents > 0 &&
      `${formatMoney(refundedCents, currency)} refunded${refundCause(request)}`,
  ];
  return parts.filter(Boolean).join(' · ') || null;
};

export const suggestionMark = (
  {state, playedAt}: SongSuggestion,
  now: number,
): Mark | null => {
  switch (state) {
    case 'queued':
      return {label: 'Already queued', tone: 'info'};
    case 'playing':
      return STATUS_MARKS.playing;
    case 'do_not_play':
      return {label: 'Not tonight', tone: 'danger'};
    case 'recently_played':
      return {
        label: `Played ${playedAt ? formatAgo(playedAt, now) : 'recently'}`,
        tone: 'neutral',
      };
    case 'available':
      return null;
  }
};
