import {formatMoney} from '@live-requests/domain/money';
import {placeInQueue} from '@live-requests/domain/queue/priority';
import type {SongRequest} from '@live-requests/domain/queue/schemas';
import {useState, type ReactElement} from 'react';
import {PaySheet} from '../../components/billing/PaySheet';
import {Button} from '../../components/controls/Button';
import {OptionCard} from '../../components/controls/OptionCard';
import {showToast} from '../../components/feedback/showToast';
import {Stack} from '../../components/layout/Stack';
import {Sheet} from '../../components/overlays/Sheet';
import {push} from '../../services/push';
import {boostOffers} from './boostOffers';
import type {GuestQueue} from './useGuestQueue';
import {BOOST_PROMISE} from './wording';

/** Without `cents`, the guest picks a tier first. */
export type Boosting = {request: SongRequest; cents?: number};

type Props = Boosting &
  Pick<GuestQueue, 'queue' | 'now'> & {
    tiers: readonly number[];
    currency: string;
    onClose: () => void;
  };

export const BoostFlow = ({
  request,
  cents,
  queue,
  now,
  tiers,
  currency,
  onClose,
}: Props): ReactElement => {
  const [amount, setAmount] = useState(cents);
  const [picked, setPicked] = useState<number>();
  const live = queue.find(({id}) => id === request.id) ?? request;

  if (amount) {
    return (
      <PaySheet
        kind="boost"
        refId={request.id}
        amountCents={amount}
        currency={currency}
        title="Boost your song"
        item={`${request.title} by ${request.artist}`}
        promise={BOOST_PROMISE}
        onPaid={() => {
          showToast({
            title: 'Boost paid',
            detail: request.title,
            tone: 'success',
          });
          void push.register();
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  const offers = boostOffers(tiers, queue, live, now);
  const chosen = offers.find(offer => offer.cents === picked) ?? offers[0];
  const place = placeInQueue(queue, live, now);
  return (
    <Sheet
      visible
      title={`Boost ${request.title}`}
      detail={BOOST_PROMISE}
      onClose={onClose}>
      <Stack role="radiogroup" aria-label="Boost">
        {offers.map(offer => (
          <OptionCard
            key={offer.cents}
            title={`${offer.place < place ? 'Up to' : 'Stays at'} #${offer.place}`}
            value={formatMoney(offer.cents, currency)}
            selected={offer === chosen}
            onPress={() => setPicked(offer.cents)}
          />
        ))}
      </Stack>
      <Button
        label="Continue"
        disabled={!chosen}
        onPress={() => setAmount(chosen?.cents)}
      />
    </Sheet>
  );
};
