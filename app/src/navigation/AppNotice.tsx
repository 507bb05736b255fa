import {messageOf} from '@live-requests/domain/reasons';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {ScreenNotice} from '../components/feedback/ScreenNotice';
import {useMe} from '../hooks/useMe';
import {useOnline} from '../hooks/useOnline';

/** What sits under every header while it is true: offline, or suspended. */
export const AppNotice = (): ReactElement | null => {
  const online = useOnline();
  const suspended = useMe()?.user.suspended;
  if (!online) {
    return (
      <ScreenNotice
        tone="waiting"
        icon={WifiOff}
        title="You're offline"
        detail="Reconnecting. Sending is paused."
      />
    );
  }
  return suspended ? (
    <ScreenNotice
      tone="danger"
      icon={ShieldAlert}
      title={messageOf('suspended')}
    />
  ) : null;
};
