import type {EventStatus} from '@live-requests/domain/events/schemas';
import type {ReactElement} from 'react';
import {StatusChip} from './StatusChip';

type Props = {status: EventStatus};

const CHIPS = {
  draft: {label: 'Draft', tone: 'waiting'},
  live: {label: 'Live', tone: 'success', dot: true},
  ended: {label: 'Ended', tone: 'neutral'},
} as const;

export const EventStatusChip = ({status}: Props): ReactElement => (
  <StatusChip {...CHIPS[status]} />
);
