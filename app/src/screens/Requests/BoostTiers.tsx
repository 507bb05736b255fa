import {formatMoney} from '@live-requests/domain/money';
import type {ReactElement} from 'react';
import {Chip} from '../../components/controls/Chip';
import {FieldFrame} from '../../components/controls/FieldFrame';
import {Row} from '../../components/layout/Row';
import type {BoostOffer} from './boostOffers';
import {BOOST_PROMISE} from './wording';

type Props = {
  offers: readonly BoostOffer[];
  currency: string;
  value: number;
  onChange: (cents: number) => void;
};

/** Chips rather than cards, so that the form's button fits on a phone's first screen. */
export const BoostTiers = ({
  offers,
  currency,
  value,
  onChange,
}: Props): ReactElement => (
  <FieldFrame label="Boost, and your place in line" hint={BOOST_PROMISE}>
    <Row wrap gap="xs" role="radiogroup" aria-label="Boost">
      {offers.map(({cents, place}) => (
        <Chip
          key={cents}
          label={`${cents ? formatMoney(cents, currency) : 'Free'} · #${place}`}
          selected={cents === value}
          onPress={() => onChange(cents)}
        />
      ))}
    </Row>
  </FieldFrame>
);
