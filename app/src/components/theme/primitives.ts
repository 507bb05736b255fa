// Imported singly, because Metro would bundle all that gluestack's index names.
// Typed as React Native's own parts, because gluestack's style props, which we
// do not use, slow every type check.
import {Box as GlueBox} from '@gluestack-ui/themed/build/components/Box';
import {Pressable as GluePressable} from '@gluestack-ui/themed/build/components/Pressable';
import {Spinner as GlueSpinner} from '@gluestack-ui/themed/build/components/Spinner';
import {Text as GlueText} from '@gluestack-ui/themed/build/components/Text';
import type {ComponentType, ReactNode} from 'react';
import type {
  ActivityIndicatorProps,
  PressableProps,
  StyleProp,
  TextProps,
  ViewProps,
  ViewStyle,
} from 'react-native';

export type PressableBaseProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onKeyDown?: (event: {key?: string; preventDefault: () => void}) => void;
};

export const Box = GlueBox as unknown as ComponentType<ViewProps>;
export const PressableBase =
  GluePressable as unknown as ComponentType<PressableBaseProps>;
export const Spinner =
  GlueSpinner as unknown as ComponentType<ActivityIndicatorProps>;
export const TextBase = GlueText as unknown as ComponentType<
  TextProps & {'aria-level'?: number}
>;

/** A lucide icon, such as `lucide-react-native/icons/tv`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
}>;
