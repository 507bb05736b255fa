import type {VenueInput} from '@live-requests/domain/venues/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {Button} from '../../components/controls/Button';
import {ControlledField} from '../../components/controls/ControlledField';
import {SectionTitle} from '../../components/display/SectionTitle';
import {Notice} from '../../components/feedback/Notice';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {locate} from '../../services/device/locate';

type Props = {form: UseFormReturn<VenueInput>};

export const PositionFields = ({form}: Props): ReactElement => {
  const [state, setState] = useState<'idle' | 'locating' | 'failed'>('idle');
  const fillFromDevice = async () => {
    setState('locating');
    const found = await locate();
    if (found.status === 'granted') {
      for (const axis of ['lat', 'lng'] as const) {
        form.setValue(`geo.${axis}`, Number(found[axis].toFixed(5)), {
          shouldValidate: true,
        });
      }
    }
    setState(found.status === 'granted' ? 'idle' : 'failed');
  };
  // The fields keep the full keyboard: a phone's decimal pad has no minus sign.
  return (
    <Stack>
      <SectionTitle
        title="Position"
        detail="Guests nearby see your events first."
      />
      <Button
        variant="outline"
        icon={LocateFixed}
        label="Use my location"
        busy={state === 'locating'}
        onPress={fillFromDevice}
      />
      {state === 'failed' && (
        <Notice
          tone="waiting"
          title="Couldn't get your location"
          detail="Type the position instead. Any map app shows it when you drop a pin."
        />
      )}
      <Row align="flex-start">
        <Stack grow>
          <ControlledField
            control={form.control}
            name="geo.lat"
            label="Latitude"
            placeholder="51.5072"
          />
        </Stack>
        <Stack grow>
          <ControlledField
            control={form.control}
            name="geo.lng"
            label="Longitude"
            placeholder="-0.1276"
          />
        </Stack>
      </Row>
    </Stack>
  );
};
