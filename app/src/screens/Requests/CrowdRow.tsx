import type {SongRequest} from '@live-requests/domain/queue/schemas';
import {memo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {StatusChip} from '../../components/display/StatusChip';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {songTitle, supportLine} from './wording';

type Props = {
  request: SongRequest;
  place: number;
  supported: boolean;
  disabled: boolean;
  onSupport: (request: SongRequest) => void;
};

export const CrowdRow = memo(
  ({request, place, supported, disabled, onSupport}: Props): ReactElement => (
    <Card>
      <Row gap="md">
        <Text variant="figure" tone="brand">
          {place}
        </Text>
        <Captioned
          title={songTitle(request)}
          detail={[
            request.artist,
            supportLine(request.supporters),
            request.boostCents > 0 && 'Boosted',
            request.upNext && 'Up next',
          ]
            .filter(Boolean)
            .join(' · ')}
        />
        {supported && <StatusChip label="Yours" tone="brand" />}
        {!supported && !request.hidden && (
          <Button
            compact
            variant="outline"
            label="Me too"
            spokenLabel={`Me too: ${request.title}`}
            disabled={disabled}
            onPress={() => onSupport(request)}
          />
        )}
      </Row>
    </Card>
  ),
);
