import type {Library} from '@live-requests/domain/library/types';
import ListMusic from 'lucide-react-native/icons/list-music';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useRemoveLibraryMutation} from '../../api/library';
import {IconButton} from '../../components/controls/IconButton';
import {Card} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {Text} from '../../components/display/Text';
import {showToast} from '../../components/feedback/showToast';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useSend} from '../../hooks/useSend';
import {useServerNow} from '../../hooks/useServerNow';
import {formatAgo} from '../../utils/time';
import {songCount} from './wording';

type Props = {venueId: string; library: Library};

export const LibraryCard = ({venueId, library}: Props): ReactElement => {
  const now = useServerNow();
  const [confirming, setConfirming] = useState(false);
  const [removeLibrary] = useRemoveLibraryMutation();
  const removal = useSend(() => removeLibrary(venueId), {
    onSuccess: () => {
      setConfirming(false);
      showToast({title: 'Library removed'});
    },
  });
  return (
    <Card variant="warm">
      <Row>
        <IconTile icon={ListMusic} size={56} />
        <Stack grow gap="xxs">
          <Text variant="heading" level={2}>
            {songCount(library.imported)}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {library.fileName}
          </Text>
          <Text variant="small" tone="muted">
            Imported {formatAgo(library.importedAt, now)}
          </Text>
        </Stack>
        <IconButton
          icon={Trash}
          label="Remove library"
          disabled={removal.offline}
          onPress={() => {
            removal.clearError();
            setConfirming(true);
          }}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={confirming}
        title="Remove your library?"
        message="Your songs will no longer be suggested at this venue. Other DJs keep theirs."
        confirmLabel="Remove"
        busy={removal.sending}
        error={removal.error?.message}
        onConfirm={removal.send}
        onClose={() => setConfirming(false)}
      />
    </Card>
  );
};
