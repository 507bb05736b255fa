import {sizes, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {fieldBox} from '../controls/fieldBox';

/** A text field's box, for both twins of DateField. */
export const useDateBoxStyles = themedStyles(colors => {
  const shared = fieldBox(colors);
  return {
    ...shared,
    box: {
      ...shared.box,
      justifyContent: 'space-between',
      gap: space.sm,
      minHeight: sizes.field,
      paddingHorizontal: space.md,
    },
  };
});
