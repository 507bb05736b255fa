import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListMusic from 'lucide-react-native/icons/list-music';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useClearRequestsMutation} from '../../api/booth';
import {IconButton} from '../../components/controls/IconButton';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useGoTo} from '../../hooks/useGoTo';
import {useSend} from '../../hooks/useSend';
import {useServerNow} from '../../hooks/useServerNow';
import {staleIds, STALE_MINUTES, type Slot} from './arrange';
import {useBoostBuzz} from './useBoostBuzz';
import {WalkUpDialog} from './WalkUpDialog';

type Props = {
  venue: Venue;
  event: VenueEvent;
  ranked: readonly Slot[];
  offline: boolean;
};

export const BoothMenu = ({
  venue,
  event,
  ranked,
  offline,
}: Props): ReactElement => {
  const goTo = useGoTo();
  const [menuOpen, setMenuOpen] = useState(false);
  const [adding, setAdding] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const [buzzing, setBuzzing] = useState(false);
  useBoostBuzz(ranked, buzzing);
  const stale = staleIds(ranked, useServerNow());
  const [clearRequests] = useClearRequestsMutation();
  const clearing = useSend(
    () => clearRequests({eventId: event.id, requestIds: stale}),
    {onSuccess: () => setConfirming(false)},
  );
  const staleRule = `Waiting over ${STALE_MINUTES} minutes, with no boost and not up next`;

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="More"
        onPress={() => setMenuOpen(true)}
      />
      <ActionSheet
        visible={menuOpen}
        title={event.title}
        onClose={() => setMenuOpen(false)}
        actions={[
          {
            label: 'Add a walk-up request',
            icon: UserPlus,
            disabled: offline,
            onPress: () => setAdding(true),
          },
          {
            label: 'History and set list',
            icon: ListChecks,
            onPress: () => goTo(['SetHistory', {eventId: event.id}]),
          },
          {
            label: 'Do not play',
            icon: Ban,
            onPress: () => goTo(['DoNotPlay', {venueId: venue.id}]),
          },
          {
            label: 'Music library',
            icon: ListMusic,
            onPress: () => goTo(['Library', {venueId: venue.id}]),
          },
          {
            label: `Clear stale requests (${stale.length})`,
            detail: staleRule,
            icon: Eraser,
            destructive: true,
            disabled: offline || stale.length === 0,
            onPress: () => setConfirming(true),
          },
        ]}>
        <ToggleRow
          label="Buzz for a new boost"
          value={buzzing}
          onChange={setBuzzing}
        />
      </ActionSheet>
      {adding && (
        <WalkUpDialog eventId={event.id} onClose={() => setAdding(false)} />
      )}
      <ConfirmDialog
        destructive
        visible={confirming}
        title="Clear stale requests?"
        message={`${staleRule}. Their guests can then ask for other songs.`}
        confirmLabel={`Clear ${stale.length}`}
        busy={clearing.sending}
        error={clearing.error?.message}
        onConfirm={() => clearing.send()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
};
