import type {ViewStyle} from 'react-native';
import {radius} from '../../constants/metrics';
import type {Palette} from '../../constants/palettes';

/** The edge and fill that text and date fields share. */
export const fieldBox = (
  colors: Palette,
): Record<'box' | 'focused' | 'invalid', ViewStyle> => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brandText,
    boxShadow: `0 0 0 3px ${colors.warmEdge}`,
  },
  invalid: {borderColor: colors.danger},
});
