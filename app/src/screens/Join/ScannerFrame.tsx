import {useIsFocused} from '@react-navigation/native';
import type {ComponentProps, PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {QrScanner} from '../../components/device/QrScanner';
import {Column} from '../../components/layout/Column';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {radius, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';

type Props = PropsWithChildren<
  ComponentProps<typeof QrScanner> & {onBack: () => void}
>;

/** The camera, with its children in a sheet below. */
export const ScannerFrame = ({
  onBack,
  children,
  ...scanner
}: Props): ReactElement => {
  const styles = useStyles();
  const focused = useIsFocused();
  return (
    <Screen
      layout="bare"
      header={<InnerHeader title="Scan event code" onBack={onBack} />}>
      <View style={styles.camera}>
        <QrScanner active={focused} {...scanner} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.sheet}>
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
    </Screen>
  );
};

const useStyles = themedStyles(colors => ({
  camera: {flex: 1, overflow: 'hidden', marginBottom: -radius.feature},
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radius.feature,
    borderTopRightRadius: radius.feature,
    backgroundColor: colors.sheet,
  },
  content: {maxWidth: 440, gap: space.md, paddingVertical: space.section},
}));
