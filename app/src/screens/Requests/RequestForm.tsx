import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {
  MAX_NOTE,
  MAX_QUEUED_REQUESTS,
} from '@live-requests/domain/queue/limits';
import {placeInQueue} from '@live-requests/domain/queue/priority';
import {
  requestInput,
  type MyRequest,
} from '@live-requests/domain/queue/schemas';
import {songKey} from '@live-requests/domain/queue/songKey';
import {messageOf} from '@live-requests/domain/reasons';
import {useMemo, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useRequestSongMutation} from '../../api/queue';
import {ControlledField} from '../../components/controls/ControlledField';
import {SendButton} from '../../components/data/SendButton';
import {UnsavedGuard} from '../../components/data/UnsavedGuard';
import {SectionTitle} from '../../components/display/SectionTitle';
import {Text} from '../../components/display/Text';
import {showToast} from '../../components/feedback/showToast';
import {Stack} from '../../components/layout/Stack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';
import {push} from '../../services/push';
import {boostOffers, bySong, onceSent} from './boostOffers';
import {BoostTiers} from './BoostTiers';
import {Suggestions} from './Suggestions';
import type {GuestQueue} from './useGuestQueue';
import {isWaiting} from './wording';

type Props = Pick<GuestQueue, 'queue' | 'mine' | 'now'> & {
  event: VenueEvent;
  tiers: readonly number[];
  currency: string;
  onBoost: (request: MyRequest, cents: number) => void;
};

export const RequestForm = ({
  event,
  queue,
  mine,
  now,
  tiers,
  currency,
  onBoost,
}: Props): ReactElement => {
  const [requestSong] = useRequestSongMutation();
  const form = useSchemaForm(requestInput, {title: '', artist: '', note: ''});
  const [title, artist] = form.watch(['title', 'artist']);
  const [tier, setTier] = useState(0);
  // Not tied to the title's blur, which would remove a suggestion as it is tapped.
  const [suggesting, setSuggesting] = useState(false);

  const queued = useMemo(() => bySong(queue), [queue]);
  const draft = onceSent(queued.get(songKey({title, artist})), now);
  const offers = boostOffers(tiers, queue, draft, now);
  const boostCents = offers.some(({cents}) => cents === tier) ? tier : 0;
  const used = mine.filter(
    row => isWaiting(row) && row.asked && row.usesSlot,
  ).length;

  const sending = useSubmit(
    form,
    (values, key) => requestSong({...values, eventId: event.id, key}),
    {
      onSuccess: ({request, merged}) => {
        Keyboard.dismiss();
        form.reset();
        setTier(0);
        setSuggesting(false);
        if (boostCents > 0) {
          onBoost(request, boostCents);
          return;
        }
        showToast({
          title: merged
            ? 'Already queued, so your vote was added'
            : 'Sent to the DJ',
          detail: request.title,
          tone: 'success',
        });
        void push.register();
      },
    },
  );

  return (
    <Stack gap="md">
      <SectionTitle
        title="Request a song"
        action={
          <Text variant="small" tone="muted">
            {`${Math.max(0, MAX_QUEUED_REQUESTS - used)} of ${MAX_QUEUED_REQUESTS} left`}
          </Text>
        }
      />
      <ControlledField
        control={form.control}
        name="title"
        label="Song title"
        placeholder="Search, or type any song"
        autoCorrect={false}
        returnKeyType="next"
        onFocus={() => setSuggesting(true)}
        onSubmitEditing={() => form.setFocus('artist')}
      />
      {suggesting && (
        <Suggestions
          eventId={event.id}
          typed={title}
          now={now}
          onPick={song => {
            const options = {shouldDirty: true, shouldValidate: true};
            form.setValue('title', song.title, options);
            form.setValue('artist', song.artist, options);
            setSuggesting(false);
            Keyboard.dismiss();
          }}
        />
      )}
      <ControlledField
        control={form.control}
        name="artist"
        label="Artist"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <ControlledField
        control={form.control}
        name="note"
        label="Note for the DJ"
        placeholder="Optional"
        limit={MAX_NOTE}
      />
      {offers.length > 0 && (
        <BoostTiers
          offers={[
            {cents: 0, place: placeInQueue(queue, draft, now)},
            ...offers,
          ]}
          currency={currency}
          value={boostCents}
          onChange={setTier}
        />
      )}
      <SendButton
        state={sending}
        label={event.requestsOpen ? 'Request song' : messageOf('paused')}
        disabled={!event.requestsOpen}
        onPress={sending.submit}
      />
      <UnsavedGuard when={form.formState.isDirty} />
    </Stack>
  );
};
