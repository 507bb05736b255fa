import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {palettes, type Palette, type Scheme} from '../constants/palettes';

export const SchemeContext = createContext<Scheme>('light');

export const useTheme = (): {scheme: Scheme; colors: Palette} => {
  const scheme = useContext(SchemeContext);
  return {scheme, colors: palettes[scheme]};
};

/** `StyleSheet.create` for styles that use colours: one sheet per palette. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): (() => Styles) => {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
};
