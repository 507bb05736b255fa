import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {Button} from '../controls/Button';
import {EmptyState} from './EmptyState';

type Props = {
  title?: string;
  message: string;
  offline?: boolean;
  onRetry: () => void;
  retrying?: boolean;
};

export const ErrorState = ({
  offline,
  title = offline ? "You're offline" : "That didn't load",
  message,
  onRetry,
  retrying,
}: Props): ReactElement => (
  <EmptyState
    picture={offline ? 'offline' : 'problem'}
    title={title}
    hint={message}>
    <Button
      variant="outline"
      icon={RotateCw}
      label="Retry"
      busy={retrying}
      onPress={onRetry}
    />
  </EmptyState>
);
