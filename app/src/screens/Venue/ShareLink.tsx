import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/display/Text';
import {Stack} from '../../components/layout/Stack';
import {shareText} from '../../services/device/share';

type Props = {title: string; url: string};

export const ShareLink = ({title, url}: Props): ReactElement => {
  const [copied, setCopied] = useState(false);
  return (
    <Stack gap="xs">
      <Text selectable centered variant="small" tone="muted">
        {url}
      </Text>
      <Button
        compact
        variant="link"
        icon={Share2}
        label={copied ? 'Link copied' : 'Share link'}
        onPress={async () =>
          setCopied((await shareText({title, url})) === 'copied')
        }
      />
    </Stack>
  );
};
