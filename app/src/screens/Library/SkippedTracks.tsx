import type {ImportSummary} from '@live-requests/domain/library/types';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Captioned} from '../../components/display/Captioned';
import {RowGroup} from '../../components/display/RowGroup';
import {StatusChip} from '../../components/display/StatusChip';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {space} from '../../constants/metrics';
import {formatCount, skipWording} from './wording';

type Props = {summary: ImportSummary};

export const SkippedTracks = ({
  summary: {skipped, skips},
}: Props): ReactElement | null =>
  skipped === 0 ? null : (
    <RowGroup title={`${formatCount(skipped)} skipped`}>
      {skips.map(({reason, count, examples}) => (
        <Stack key={reason} gap="xs" style={styles.group}>
          <Row align="flex-start">
            <Captioned
              title={skipWording[reason].title}
              detail={skipWording[reason].why}
            />
            <StatusChip label={formatCount(count)} />
          </Row>
          {examples.map(example => (
            <Text key={example} variant="small" numberOfLines={1}>
              {example}
            </Text>
          ))}
        </Stack>
      ))}
    </RowGroup>
  );

const styles = StyleSheet.create({group: {paddingVertical: space.sm}});
