import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';

export const Divider = (): ReactElement => <View style={useStyles().line} />;

const useStyles = themedStyles(colors => ({
  line: {height: 1, backgroundColor: colors.divider},
}));
