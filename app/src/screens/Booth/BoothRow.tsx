import {formatMoney} from '@live-requests/domain/money';
import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import Zap from 'lucide-react-native/icons/zap';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/display/Card';
import {StatusChip} from '../../components/display/StatusChip';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {RowActions} from './RowActions';
import {UndoBar} from './UndoBar';
import type {Moves, Progress} from './useMoves';

const NOTES_SHOWN = 3;

type Props = Pick<Moves, 'move' | 'undo'> & {
  request: BoothRequest;
  rank: number | null;
  waited: string;
  currency: string;
  progress?: Progress;
  offline: boolean;
  wide: boolean;
  /** The row that keyboard shortcuts act on. */
  chosen: boolean;
  onReject: (request: BoothRequest) => void;
};

const factsOf = (request: BoothRequest, standing: string): string =>
  [
    request.walkUp && 'Walk-up',
    request.supporters > 1 && `${request.supporters} want it`,
    standing,
    request.bpm && `${Math.round(request.bpm)} BPM`,
    request.musicalKey,
    request.inLibrary && 'In your library',
  ]
    .filter(Boolean)
    .join(' · ');

export const BoothRow = memo(
  ({
    request,
    rank,
    waited,
    currency,
    progress,
    offline,
    wide,
    chosen,
    move,
    undo,
    onReject,
  }: Props): ReactElement => {
    const {id: requestId, title, artist, boostCents, notes, upNext} = request;
    const disabled = offline || rank === null || progress === 'sending';
    const Layout = wide ? Row : Stack;
    return (
      <Card testID="booth-row" variant={chosen ? 'highlight' : 'plain'}>
        <Layout gap="md">
          <Row grow={wide} align="flex-start" gap="md">
            <Text
              variant="figure"
              tone={rank === null ? 'muted' : 'brand'}
              style={styles.rank}>
              {rank ?? '–'}
            </Text>
            <Stack grow gap="xxs">
              <Text
                variant="heading"
                tone={rank === null ? 'muted' : 'heading'}>
                {title}
              </Text>
              <Text>{artist}</Text>
              <Text variant="small" tone="muted">
                {factsOf(
                  request,
                  rank === null ? 'Left the queue' : `Waiting ${waited}`,
                )}
              </Text>
              {notes.slice(0, NOTES_SHOWN).map(({from, text}, index) => (
                <Text key={index} variant="small" tone="info">
                  {from ? `${from}: ` : ''}“{text}”
                </Text>
              ))}
              {notes.length > NOTES_SHOWN && (
                <Text variant="small" tone="muted">
                  and {notes.length - NOTES_SHOWN} more
                </Text>
              )}
            </Stack>
            <Stack gap="xs" align="flex-end">
              {boostCents > 0 && (
                <StatusChip
                  tone="success"
                  icon={Zap}
                  label={formatMoney(boostCents, currency)}
                />
              )}
              {upNext && <StatusChip tone="brand" label="Up next" />}
            </Stack>
          </Row>
          <Stack style={wide && styles.actions}>
            {progress === 'skip' || progress === 'reject' ? (
              <UndoBar
                action={progress}
                title={title}
                onUndo={() => undo(requestId)}
              />
            ) : (
              <RowActions
                request={request}
                disabled={disabled}
                move={move}
                onReject={onReject}
              />
            )}
          </Stack>
        </Layout>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  rank: {minWidth: 20},
  actions: {minWidth: 330},
});
