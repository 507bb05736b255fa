import {formatMoney} from '@live-requests/domain/money';
import {REFUND_WORDING} from '@live-requests/domain/payments/refundWording';
import type {
  Payment,
  PaymentInput,
} from '@live-requests/domain/payments/schemas';
import {useState, type ReactElement} from 'react';
import {useSend} from '../../hooks/useSend';
import {localBilling} from '../../services/billing/localBilling';
import type {Purchase, PurchaseOutcome} from '../../services/billing/types';
import {Button} from '../controls/Button';
import {SendButton} from '../data/SendButton';
import {PriceSummary, type PriceLine} from '../display/PriceSummary';
import {Notice} from '../feedback/Notice';
import {Sheet} from '../overlays/Sheet';
import {TestOutcome} from './TestOutcome';

export type PaySheetProps = PaymentInput & {
  currency: string;
  /** The sheet's heading, as in "Boost your song". */
  title: string;
  /** What is bought, as in the song's name. */
  item: string;
  lines?: readonly PriceLine[];
  /** What the money does, and when it comes back. */
  promise: string;
  onPaid: (payment: Payment) => void;
  /** Closed without buying anything. */
  onClose: () => void;
};

const UNPAID = {
  failed: {title: 'Payment failed', tone: 'danger'},
  cancelled: {title: 'Payment cancelled', tone: 'waiting'},
} as const;

/** The one way to pay for anything. It is open for as long as it is mounted. */
export const PaySheet = ({
  kind,
  refId,
  amountCents,
  currency,
  title,
  item,
  lines = [],
  promise,
  onPaid,
  onClose,
}: PaySheetProps): ReactElement => {
  const [outcome, setOutcome] = useState<PurchaseOutcome>('paid');
  const [last, setLast] = useState<Purchase | null>(null);
  const amount = formatMoney(amountCents, currency);

  const paying = useSend(
    (input: PaymentInput, key) => {
      setLast(null);
      return localBilling(outcome).purchase(
        input.kind,
        input.refId,
        input.amountCents,
        key,
      );
    },
    {
      onSuccess: purchase =>
        purchase.status === 'paid'
          ? onPaid(purchase.payment)
          : setLast(purchase),
    },
  );

  return (
    <Sheet visible title={title} locked={paying.sending} onClose={onClose}>
      <PriceSummary
        title={item}
        lines={lines}
        total={{label: 'To pay now', value: amount}}
        note={promise}
      />
      {last?.status === 'refunded' ? (
        <>
          <Notice
            tone="danger"
            title={REFUND_WORDING[last.payment.refundReason ?? 'unavailable']}
            detail={`Your ${amount} has been refunded.`}
          />
          <Button variant="quiet" label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <TestOutcome
            value={outcome}
            onChange={setOutcome}
            disabled={paying.sending}
          />
          {last && last.status !== 'paid' && (
            <Notice {...UNPAID[last.status]} detail="You weren't charged." />
          )}
          <SendButton
            state={paying}
            variant="pay"
            label={last ? 'Retry' : `Pay ${amount}`}
            onPress={() => paying.send({kind, refId, amountCents})}
          />
        </>
      )}
    </Sheet>
  );
};
