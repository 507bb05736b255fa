import LogOut from 'lucide-react-native/icons/log-out';
import {useState, type ReactElement} from 'react';
import {useMeQuery} from '../../api/account';
import {QueryState} from '../../components/data/QueryState';
import {Avatar} from '../../components/display/Avatar';
import {Card} from '../../components/display/Card';
import {ListRow} from '../../components/display/ListRow';
import {RowGroup} from '../../components/display/RowGroup';
import {Text} from '../../components/display/Text';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useGoBack} from '../../hooks/useGoBack';
import {useAppDispatch} from '../../hooks/useStore';
import {workplacesOf} from '../../navigation/workplaces';
import {signOut} from '../../store/session';
import {WorkplaceCard} from '../Start/WorkplaceCard';

export const Profile = (): ReactElement => {
  const me = useMeQuery();
  const dispatch = useAppDispatch();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen
      gap="section"
      header={<InnerHeader title="Profile" onBack={useGoBack()} />}>
      <QueryState query={me}>
        {answer => (
          <Stack>
            <Card variant="warm">
              <Stack align="center" gap="sm">
                <Avatar name={answer.user.displayName} size={72} />
                <Text variant="heading" level={2} centered>
                  {answer.user.displayName}
                </Text>
                <Text variant="small" tone="muted" centered>
                  {answer.user.email}
                </Text>
              </Stack>
            </Card>
            {workplacesOf(answer).map(workplace => (
              <WorkplaceCard key={workplace.key} workplace={workplace} />
            ))}
          </Stack>
        )}
      </QueryState>
      <RowGroup>
        <ListRow
          destructive
          chevron={false}
          icon={LogOut}
          title="Sign out"
          onPress={() => setLeaving(true)}
        />
      </RowGroup>
      <ConfirmDialog
        destructive
        visible={leaving}
        title="Sign out?"
        message="Your requests stay in the queue. You'll need your password to get back in."
        confirmLabel="Sign out"
        onClose={() => setLeaving(false)}
        onConfirm={() => {
          setLeaving(false);
          void dispatch(signOut());
        }}
      />
    </Screen>
  );
};
