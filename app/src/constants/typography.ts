import type {TextStyle} from 'react-native';

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  figure: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  subheading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  smallStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
