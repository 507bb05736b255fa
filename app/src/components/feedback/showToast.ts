import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import type {Scheme, Tone} from '../../constants/palettes';

export type ToastContent = {
  title: string;
  detail?: string;
  tone?: Tone;
  /** Pass `dark` from a dark screen, where a white card would dazzle. */
  scheme?: Scheme;
  action?: {label: string; onPress: () => void};
};

/** Reports a result. An error that needs fixing belongs beside its field. */
export const showToast = (content: ToastContent): void => {
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.action || content.tone === 'danger' ? 5000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.detail].filter(Boolean).join('. '),
  );
};
