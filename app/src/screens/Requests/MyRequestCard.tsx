import type {MyRequest} from '@live-requests/domain/queue/schemas';
import Zap from 'lucide-react-native/icons/zap';
import {memo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {StatusChip} from '../../components/display/StatusChip';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {
  isWaiting,
  moneyLine,
  rejectLine,
  statusMark,
  supportLine,
} from './wording';

type Props = {
  request: MyRequest;
  /** From 1, or 0 when it is not in line. */
  place: number;
  supporters: number;
  currency: string;
  canBoost: boolean;
  disabled: boolean;
  onBoost: (request: MyRequest) => void;
  onWithdraw: (request: MyRequest) => void;
};

export const MyRequestCard = memo(
  ({
    request,
    place,
    supporters,
    currency,
    canBoost,
    disabled,
    onBoost,
    onWithdraw,
  }: Props): ReactElement => {
    const open = isWaiting(request) && !request.upNext;
    const facts = [
      open && place > 0 && `#${place} in line`,
      open && supportLine(supporters),
      rejectLine(request),
      moneyLine(request, currency),
    ].filter(Boolean);
    return (
      <Card gap="sm">
        <Row align="flex-start">
          <Captioned title={request.title} detail={request.artist} />
          <StatusChip {...statusMark(request)} />
        </Row>
        {facts.length > 0 && (
          <Text variant="smallStrong">{facts.join(' · ')}</Text>
        )}
        {request.note ? (
          <Text variant="small" tone="muted">{`“${request.note}”`}</Text>
        ) : null}
        {open && (
          <Row wrap>
            {canBoost && (
              <Button
                compact
                grow
                variant="outline"
                icon={Zap}
                label="Boost"
                spokenLabel={`Boost ${request.title}`}
                disabled={disabled}
                onPress={() => onBoost(request)}
              />
            )}
            <Button
              compact
              grow
              variant="quiet"
              label="Withdraw"
              spokenLabel={`Withdraw ${request.title}`}
              disabled={disabled}
              onPress={() => onWithdraw(request)}
            />
          </Row>
        )}
      </Card>
    );
  },
);
