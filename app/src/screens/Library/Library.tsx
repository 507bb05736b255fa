import FileUp from 'lucide-react-native/icons/file-up';
import type {ReactElement} from 'react';
import {useLibraryQuery} from '../../api/library';
import {Button} from '../../components/controls/Button';
import {QueryState} from '../../components/data/QueryState';
import {SendButton} from '../../components/data/SendButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useGoBack} from '../../hooks/useGoBack';
import {useRefresh} from '../../hooks/useRefresh';
import type {ScreenProps} from '../../navigation/types';
import {ExportGuide} from './ExportGuide';
import {LibraryCard} from './LibraryCard';
import {SkippedTracks} from './SkippedTracks';
import {UploadProgress} from './UploadProgress';
import {useLibraryImport} from './useLibraryImport';

export const Library = ({route}: ScreenProps<'Library'>): ReactElement => {
  const {venueId} = route.params;
  const goBack = useGoBack();
  const query = useLibraryQuery(venueId);
  const onRefresh = useRefresh(query);
  const importing = useLibraryImport(venueId);
  const {upload, emptyResult, canRetry, choose, retry} = importing;

  const footer = upload ? (
    <UploadProgress upload={upload} />
  ) : (
    <Stack gap="xs">
      <SendButton
        state={importing}
        icon={FileUp}
        label={
          query.data?.library ? 'Replace with a new file' : 'Choose a file'
        }
        onPress={canRetry ? retry : choose}
      />
      {canRetry && (
        <Button variant="link" label="Choose another file" onPress={choose} />
      )}
    </Stack>
  );

  return (
    <Screen
      header={<InnerHeader title="Music library" onBack={goBack} />}
      footer={query.data && footer}
      onRefresh={onRefresh}>
      <QueryState query={query}>
        {({library}) => (
          <Stack gap="xl">
            {emptyResult && (
              <Stack>
                <Notice
                  tone="danger"
                  title={`No songs found in ${emptyResult.fileName}`}
                  detail="A track needs a title and an artist. Nothing was changed."
                />
                <SkippedTracks summary={emptyResult} />
              </Stack>
            )}
            {library ? (
              <LibraryCard venueId={venueId} library={library} />
            ) : (
              !emptyResult && (
                <EmptyState
                  picture="music"
                  title="Let guests pick from your music"
                  hint="Your songs are suggested as guests type, and requests reach you with BPM and key."
                />
              )
            )}
            {library && !emptyResult && <SkippedTracks summary={library} />}
            <ExportGuide />
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
};
