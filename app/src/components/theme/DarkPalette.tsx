import type {PropsWithChildren} from 'react';
import {SchemeContext} from '../../hooks/useTheme';

/** Everything inside takes the dark palette, dialogs and sheets included. */
export const DarkPalette = ({children}: PropsWithChildren) => (
  <SchemeContext value="dark">{children}</SchemeContext>
);
