import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import {radius, shadows, space, type Space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {Touchable} from '../controls/Touchable';
import {Box} from '../theme/primitives';

type Props = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID'
> & {
  /** `highlight` marks the chosen or current one; `inset` sits inside another. */
  variant?: 'plain' | 'warm' | 'highlight' | 'inset';
  gap?: Space;
  /** Makes the whole card one button, so it must hold no other controls. */
  onPress?: () => void;
};

export const Card = ({
  variant = 'plain',
  gap = 'md',
  onPress,
  style,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles();
  const look = [styles.card, styles[variant], {gap: space[gap]}, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <Box style={look} {...rest} />
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  plain: {boxShadow: shadows.card},
  warm: {borderColor: colors.warmEdge, boxShadow: shadows.card},
  highlight: {borderColor: colors.brand, backgroundColor: colors.selected},
  inset: {borderColor: colors.divider, backgroundColor: colors.inset},
}));
