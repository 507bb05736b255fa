import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Captioned} from '../../components/display/Captioned';
import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {useKeepAwake} from '../../services/device/useKeepAwake';
import type {Upload} from './useLibraryImport';

type Props = {upload: Upload};

export const UploadProgress = ({
  upload: {fileName, sent, cancel},
}: Props): ReactElement => {
  useKeepAwake();
  const isSent = sent >= 1;
  return (
    <Stack>
      <Row>
        <Captioned
          title={
            isSent
              ? 'Reading your tracks…'
              : `Sending ${Math.round(sent * 100)}%`
          }
          detail={fileName}
        />
        {isSent ? null : (
          <Button compact variant="quiet" label="Cancel" onPress={cancel} />
        )}
      </Row>
      <ProgressBar label="Upload" value={sent} />
    </Stack>
  );
};
