import type {PropsWithChildren, ReactNode, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, widths} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';

type Props = PropsWithChildren<{footer?: ReactNode}>;

export const CenteredPanel = ({footer, children}: Props): ReactElement => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.center, {marginTop: top, marginBottom: bottom}]}>
      <View style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: widths.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.dialog,
    borderColor: colors.cardEdge,
    backgroundColor: colors.sheet,
  },
  content: {gap: space.lg, padding: space.gutter},
  footer: {padding: space.gutter, paddingTop: space.xs},
}));
