import type {ReactElement} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import type {Palette, Tone} from '../../constants/palettes';
import {typography, type TextVariant} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';
import {TextBase} from '../theme/primitives';

export type TextTone = Tone | 'heading' | 'body' | 'muted' | 'onBrand';

type Props = TextProps & {
  variant?: TextVariant;
  /** Bold variants default to `heading`, regular ones to `body`. */
  tone?: TextTone;
  centered?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
};

const colorOf = (colors: Palette, tone: TextTone): string =>
  tone === 'heading' ||
  tone === 'body' ||
  tone === 'muted' ||
  tone === 'onBrand'
    ? colors[tone]
    : colors.tones[tone].text;

export const Text = ({
  variant = 'body',
  tone = typography[variant].fontWeight === '400' ? 'body' : 'heading',
  centered,
  level,
  style,
  ...rest
}: Props): ReactElement => {
  const {colors} = useTheme();
  return (
    <TextBase
      role={level && 'heading'}
      aria-level={level}
      style={[
        styles[variant],
        {color: colorOf(colors, tone)},
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});
