import {radius, sizes, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';

/** A text field's box, for both twins of DateField. */
export const useDateBoxStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: sizes.field,
    paddingHorizontal: space.md,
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
}));
