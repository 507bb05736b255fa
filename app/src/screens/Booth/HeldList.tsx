import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import type {FlashListRef} from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/display/Text';
import {VirtualList} from '../../components/layout/VirtualList';
import {radius, space} from '../../constants/metrics';
import {useWidthClass} from '../../hooks/useWidthClass';
import {hasKeyboardShortcuts} from '../../services/device/useKeyboardShortcuts';
import {formatDuration} from '../../utils/time';
import type {Slot} from './arrange';
import {BoothRow} from './BoothRow';
import {RejectSheet} from './RejectSheet';
import {useHeldOrder} from './useHeldOrder';
import type {Moves} from './useMoves';
import {SHORTCUTS_HINT, useRowShortcuts} from './useRowShortcuts';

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
  const list = useRef<FlashListRef<Slot>>(null);
  const chosenId = useRowShortcuts({
    slots,
    moves,
    enabled: !offline && !rejecting,
    onReject: setRejecting,
    onChoose: index => list.current?.scrollToIndex({index, viewPosition: 0.5}),
  });
  return (
    <>
      <View style={styles.fill} {...handlers}>
        <VirtualList
          ref={list}
          gap="sm"
          items={slots}
          keyOf={idOf}
          empty={empty}
          footer={
            <View style={styles.clearOfPill}>
              {hasKeyboardShortcuts && slots.length > 0 && (
                <Text centered variant="small" tone="muted">
                  {SHORTCUTS_HINT}
                </Text>
              )}
            </View>
          }
          renderRow={({request, rank}) => (
            <BoothRow
              request={request}
              rank={rank}
              waited={formatDuration(now - Date.parse(request.createdAt))}
              currency={currency}
              progress={moves.progress[request.id]}
              offline={offline}
              wide={wide}
              chosen={request.id === chosenId}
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
  clearOfPill: {minHeight: space.xl * 2},
  pill: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    borderRadius: radius.round,
  },
});
