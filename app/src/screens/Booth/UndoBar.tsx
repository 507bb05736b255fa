import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';

type Props = {action: 'skip' | 'reject'; title: string; onUndo: () => void};

/** Undo sits away from Skip, so a double tap does not take the skip back. */
export const UndoBar = ({action, title, onUndo}: Props): ReactElement => (
  <Row gap="md">
    <Button
      compact
      variant="outline"
      icon={Undo2}
      label="Undo"
      spokenLabel={`Undo ${action} of ${title}`}
      onPress={onUndo}
    />
    <Stack grow>
      <Text variant="smallStrong" tone="waiting" role="status">
        {action === 'skip' ? 'Skipping…' : 'Rejecting…'}
      </Text>
    </Stack>
  </Row>
);
