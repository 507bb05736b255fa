import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {VirtualList} from '../../components/layout/VirtualList';
import {radius, space} from '../../constants/metrics';
import {useWidthClass} from '../../hooks/useWidthClass';
import {formatDuration} from '../../utils/time';
import type {Slot} from './arrange';
import {BoothRow} from './BoothRow';
import {RejectSheet} from './RejectSheet';
import {useHeldOrder} from './useHeldOrder';
import type {Moves} from './useMoves';

type Props = {
  live: readonly Slot[];
  listKey: string;
  now: number;
  currency: string;
  moves: Moves;
  offline: boolean;
  empty: ReactElement;
};

const idOf = ({request}: Slot): string => request.id;

export const HeldList = ({
  live,
  listKey,
  now,
  currency,
  moves,
  offline,
  empty,
}: Props): ReactElement => {
  const {slots, changed, catchUp, handlers} = useHeldOrder(live, listKey);
  const [rejecting, setRejecting] = useState<BoothRequest | null>(null);
  const wide = useWidthClass() === 'tablet';
  return (
    <>
      <View style={styles.fill} {...handlers}>
        <VirtualList
          gap="sm"
          items={slots}
          keyOf={idOf}
          empty={empty}
          footer={<View style={styles.clearOfPill} />}
          renderRow={({request, rank}) => (
            <BoothRow
              request={request}
              rank={rank}
              waited={formatDuration(now - Date.parse(request.createdAt))}
              currency={currency}
              progress={moves.progress[request.id]}
              offline={offline}
              wide={wide}
              move={moves.move}
              undo={moves.undo}
              onReject={setRejecting}
            />
          )}
        />
        {changed && (
          <Button
            compact
            variant="pay"
            icon={RefreshCw}
            label="Order changed"
            onPress={catchUp}
            style={styles.pill}
          />
        )}
      </View>
      {rejecting && (
        <RejectSheet
          request={rejecting}
          move={moves.move}
          onClose={() => setRejecting(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  clearOfPill: {height: space.xl * 2},
  pill: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    borderRadius: radius.round,
  },
});
