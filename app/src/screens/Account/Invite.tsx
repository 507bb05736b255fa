import type {ReactElement} from 'react';
import {useAcceptInviteMutation} from '../../api/manage';
import {SendButton} from '../../components/data/SendButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {showToast} from '../../components/feedback/showToast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useMe} from '../../hooks/useMe';
import {useSend} from '../../hooks/useSend';
import type {ScreenProps} from '../../navigation/types';
import {ROLE_SCREENS} from '../../navigation/workplaces';

/** The link works once, so it is spent by a tap and not by being opened. */
export const Invite = ({
  route,
  navigation,
}: ScreenProps<'Invite'>): ReactElement => {
  const user = useMe()?.user;
  const [acceptInvite] = useAcceptInviteMutation();
  const accepting = useSend(() => acceptInvite(route.params.token), {
    onSuccess: ({member: {role, venueId}}) => {
      showToast({title: "You're on the team", tone: 'success'});
      const work = ROLE_SCREENS[role];
      if (work) {
        navigation.replace(work.screen, {venueId});
      } else {
        navigation.replace('Home');
      }
    },
  });
  return (
    <Screen
      header={<InnerHeader title="Staff invite" onBack={useGoBack()} />}
      footer={
        <SendButton
          state={accepting}
          label="Accept invite"
          onPress={() => accepting.send()}
        />
      }>
      <EmptyState
        picture="people"
        title="You're invited to a venue's team"
        hint={
          user &&
          `Accepting gives the role to ${user.displayName} (${user.email}).`
        }
      />
    </Screen>
  );
};
