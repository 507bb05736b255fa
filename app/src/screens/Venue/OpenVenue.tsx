import {venueInput} from '@live-requests/domain/venues/schemas';
import {useState, type ReactElement} from 'react';
import {useOpenVenueMutation} from '../../api/manage';
import {Chip} from '../../components/controls/Chip';
import {ControlledField} from '../../components/controls/ControlledField';
import {SendButton} from '../../components/data/SendButton';
import {UnsavedGuard} from '../../components/data/UnsavedGuard';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';
import type {ScreenProps} from '../../navigation/types';
import {PositionFields} from './PositionFields';

const CURRENCIES = ['EUR', 'GBP', 'USD'];

export const OpenVenue = ({
  navigation,
}: ScreenProps<'OpenVenue'>): ReactElement => {
  const [openVenue] = useOpenVenueMutation();
  const form = useSchemaForm(venueInput, {
    name: '',
    city: '',
    currency: '',
    geo: {},
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const {control, formState} = form;
  const [opened, setOpened] = useState(false);
  const opening = useSubmit(
    form,
    (values, key) => openVenue({...values, key}),
    {
      onSuccess: ({venue}) => {
        setOpened(true);
        navigation.replace('ManageVenue', {venueId: venue.id});
      },
    },
  );
  const currency = form.watch('currency');

  return (
    <Screen
      header={<InnerHeader title="Open a venue" onBack={useGoBack()} />}
      footer={
        <SendButton
          state={opening}
          label="Open venue"
          onPress={opening.submit}
        />
      }>
      <ControlledField
        control={control}
        name="name"
        label="Venue name"
        autoCapitalize="words"
      />
      <ControlledField
        control={control}
        name="city"
        label="City"
        autoCapitalize="words"
      />
      <Stack gap="sm">
        <ControlledField
          control={control}
          name="currency"
          label="Currency"
          hint="Pick one, or type any three-letter code."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Row wrap gap="sm" role="radiogroup" aria-label="Common currencies">
          {CURRENCIES.map(code => (
            <Chip
              key={code}
              label={code}
              selected={code === currency.toUpperCase()}
              onPress={() =>
                form.setValue('currency', code, {shouldValidate: true})
              }
            />
          ))}
        </Row>
      </Stack>
      <ControlledField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Event times are shown on this clock."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PositionFields form={form} />
      <UnsavedGuard when={formState.isDirty && !opened} />
    </Screen>
  );
};
