import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {space} from '../../constants/metrics';
import {SchemeContext} from '../../hooks/useTheme';
import type {ToastContent} from './showToast';
import {ToastCard} from './ToastCard';

const layouts = {
  // A hidden toast is only moved off screen, where a screen reader would find it.
  card: ({props, isVisible, hide}: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <SchemeContext value={props.scheme ?? 'light'}>
        <ToastCard {...props} onDone={hide} />
      </SchemeContext>
    ),
};

/** Goes last in the app, once. */
export const ToastHost = (): ReactElement => (
  <Toast
    config={layouts}
    type="card"
    topOffset={useSafeAreaInsets().top + space.md}
  />
);
