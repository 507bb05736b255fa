import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';

export type PanelProps = PropsWithChildren<{
  onClose: () => void;
  locked?: boolean;
}>;

const Handle = () => <View style={useStyles().handle} />;

export const DraggablePanel = ({
  onClose,
  locked,
  children,
}: PanelProps): ReactElement => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        // By default a screen reader meets the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        enablePanDownToClose={!locked}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={top + space.section}
        onClose={onClose}
        style={styles.sheet}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[styles.content, {paddingBottom: bottom + space.gutter}]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const useStyles = themedStyles(colors => ({
  root: {flex: 1, pointerEvents: 'box-none'},
  sheet: {
    borderTopLeftRadius: radius.feature,
    borderTopRightRadius: radius.feature,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  content: {gap: space.lg, paddingHorizontal: space.gutter},
}));
