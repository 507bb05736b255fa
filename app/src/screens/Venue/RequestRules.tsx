import {parseMoney, typedMoney} from '@live-requests/domain/money';
import {
  checked,
  integer,
  list,
  object,
  string,
} from '@live-requests/domain/schema';
import type {Venue} from '@live-requests/domain/venues/schemas';
import type {ReactElement} from 'react';
import {useChangeVenueMutation} from '../../api/manage';
import {ControlledField} from '../../components/controls/ControlledField';
import {SendButton} from '../../components/data/SendButton';
import {UnsavedGuard} from '../../components/data/UnsavedGuard';
import {SectionTitle} from '../../components/display/SectionTitle';
import {showToast} from '../../components/feedback/showToast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {TileGrid} from '../../components/layout/TileGrid';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';
import type {ScreenProps} from '../../navigation/types';
import {ManagerOnly} from './ManagerOnly';

const FEWEST_FIELDS = 4;

const RulesForm = ({venue}: {venue: Venue}): ReactElement => {
  const {id: venueId, currency, boostTiers, cooldownMinutes} = venue;
  const [changeVenue] = useChangeVenueMutation();
  const price = checked(
    string(),
    typed =>
      typed.trim() !== '' &&
      !parseMoney(typed, currency) &&
      `Type an amount such as ${typedMoney(500, currency)}`,
  );
  const form = useSchemaForm(
    object({
      prices: list(price),
      cooldownMinutes: integer().label('Replay cooldown'),
    }),
    {
      prices: Array.from(
        {length: Math.max(FEWEST_FIELDS, boostTiers.length)},
        (_, index) =>
          boostTiers[index] ? typedMoney(boostTiers[index], currency) : '',
      ),
      cooldownMinutes,
    },
  );
  const saving = useSubmit(
    form,
    ({prices, ...rest}) =>
      changeVenue({
        ...rest,
        venueId,
        boostTiers: [
          ...new Set(
            prices.flatMap(typed => parseMoney(typed, currency) ?? []),
          ),
        ].sort((a, b) => a - b),
      }),
    {
      onSuccess: (_answer, values) => {
        form.reset(values);
        showToast({title: 'Rules saved', tone: 'success'});
      },
    },
  );
  return (
    <Screen
      header={
        <InnerHeader
          title="Request rules"
          subtitle={venue.name}
          onBack={useGoBack(['ManageVenue', {venueId}])}
        />
      }
      footer={
        <SendButton state={saving} label="Save" onPress={saving.submit} />
      }>
      <SectionTitle
        title="Boost prices"
        detail="What guests can pay to move a song up. Clear a price to drop it."
      />
      <TileGrid columns={{phone: 2, foldable: 2, tablet: 2}}>
        {form.getValues('prices').map((_, index) => (
          <ControlledField
            key={index}
            control={form.control}
            name={`prices.${index}`}
            label={`Boost ${index + 1} (${currency})`}
            inputMode="decimal"
          />
        ))}
      </TileGrid>
      <SectionTitle title="Replays" />
      <ControlledField
        control={form.control}
        name="cooldownMinutes"
        label="Replay cooldown (minutes)"
        hint="How long a played song can't be requested again. 0 turns it off."
        inputMode="numeric"
      />
      <UnsavedGuard when={form.formState.isDirty} />
    </Screen>
  );
};

export const RequestRules = ({
  route,
}: ScreenProps<'RequestRules'>): ReactElement => (
  <ManagerOnly venueId={route.params.venueId} title="Request rules">
    {({venue}) => <RulesForm key={venue.id} venue={venue} />}
  </ManagerOnly>
);
