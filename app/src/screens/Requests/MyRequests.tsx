import type {MyRequest} from '@live-requests/domain/queue/schemas';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {SectionTitle} from '../../components/display/SectionTitle';
import {Stack} from '../../components/layout/Stack';
import {boostOffers} from './boostOffers';
import {MyRequestCard} from './MyRequestCard';
import type {GuestQueue} from './useGuestQueue';
import {WithdrawDialog} from './WithdrawDialog';
import {isWaiting} from './wording';

const FINISHED_SHOWN = 3;

type Props = Pick<GuestQueue, 'queue' | 'mine' | 'now'> & {
  tiers: readonly number[];
  currency: string;
  disabled: boolean;
  onBoost: (request: MyRequest) => void;
};

export const MyRequests = ({
  queue,
  mine,
  now,
  tiers,
  ...card
}: Props): ReactElement => {
  const [leaving, setLeaving] = useState<MyRequest | null>(null);
  const [finishedShown, setFinishedShown] = useState(FINISHED_SHOWN);
  const shown = mine.filter(isWaiting).length + finishedShown;
  return (
    <Stack gap="md" role="region" aria-label="Your requests">
      <SectionTitle title="Your requests" />
      {mine.slice(0, shown).map(request => {
        const index = queue.findIndex(({id}) => id === request.id);
        const live = queue[index] ?? request;
        return (
          <MyRequestCard
            {...card}
            key={request.id}
            request={request}
            place={index + 1}
            supporters={live.supporters}
            canBoost={boostOffers(tiers, [], live, now).length > 0}
            onWithdraw={setLeaving}
          />
        );
      })}
      {mine.length > shown && (
        <Button
          variant="link"
          label="Show earlier requests"
          onPress={() => setFinishedShown(count => count + 10)}
        />
      )}
      {leaving && (
        <WithdrawDialog request={leaving} onClose={() => setLeaving(null)} />
      )}
    </Stack>
  );
};
