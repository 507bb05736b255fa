import type {PropsWithChildren, ReactElement} from 'react';
import {SchemeContext} from '../../hooks/useTheme';

/** Everything inside takes the dark palette, dialogs and sheets included. */
export const DarkPalette = ({children}: PropsWithChildren): ReactElement => (
  <SchemeContext value="dark">{children}</SchemeContext>
);
