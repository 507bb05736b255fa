import {createContext, useContext, type ReactNode} from 'react';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** Whatever the app provides here shows under every screen's header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** True inside another screen's content, as in a tab or a detail pane. */
export const NestedScreenContext = createContext(false);

const none: EdgeInsets = {top: 0, right: 0, bottom: 0, left: 0};

/** The safe area that no outer screen has already kept clear. */
export const useScreenInsets = (): EdgeInsets => {
  const insets = useSafeAreaInsets();
  return useContext(NestedScreenContext) ? none : insets;
};
