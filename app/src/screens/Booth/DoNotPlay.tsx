import {banInput} from '@live-requests/domain/queue/schemas';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {
  useAddBanMutation,
  useBansQuery,
  useLiftBanMutation,
} from '../../api/booth';
import {ControlledField} from '../../components/controls/ControlledField';
import {IconButton} from '../../components/controls/IconButton';
import {QueryState} from '../../components/data/QueryState';
import {SendButton} from '../../components/data/SendButton';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/layout/VirtualList';
import {useAction} from '../../hooks/useAction';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';
import type {ScreenProps} from '../../navigation/types';

export const DoNotPlay = ({
  route: {params},
}: ScreenProps<'DoNotPlay'>): ReactElement => {
  const query = useBansQuery(params.venueId, {refetchOnMountOrArgChange: true});
  const [addBan] = useAddBanMutation();
  const [liftBan] = useLiftBanMutation();
  const act = useAction();
  const goBack = useGoBack();
  const form = useSchemaForm(banInput, {title: '', artist: ''});
  const adding = useSubmit(
    form,
    (values, key) => addBan({...values, venueId: params.venueId, key}),
    {onSuccess: () => form.reset()},
  );
  return (
    <Screen
      layout="bare"
      header={<InnerHeader title="Do not play" onBack={goBack} />}>
      <VirtualList
        gap="sm"
        items={query.data?.bans ?? []}
        keyOf={ban => ban.id}
        header={
          <Card gap="md">
            <ControlledField
              control={form.control}
              name="artist"
              label="Artist"
            />
            <ControlledField
              control={form.control}
              name="title"
              label="Title (leave empty for all their songs)"
              onSubmitEditing={adding.submit}
            />
            <SendButton
              state={adding}
              label="Add to the list"
              onPress={adding.submit}
            />
          </Card>
        }
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                picture="music"
                title="Everything is allowed"
                hint="Guests cannot request what you list here."
              />
            }
          />
        }
        renderRow={({id, title, artist}) => (
          <Card>
            <Row>
              <Captioned
                title={title || artist}
                detail={title ? artist : 'All their songs'}
              />
              <IconButton
                icon={X}
                label={`Allow ${title || artist}`}
                disabled={adding.offline}
                onPress={() => act(liftBan(id))}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
};
