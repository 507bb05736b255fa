import type {PermissionRefusal} from '../../services/device/types';
import type {FieldFrameProps} from '../controls/FieldFrame';

export type DateFieldProps = FieldFrameProps & {
  label: string;
  /** `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` for `datetime`; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  mode?: 'date' | 'datetime';
  /** Limits guide the picker only: a browser lets people type past them. */
  min?: string;
  max?: string;
  /** Where a phone's wheels start while the field is empty; today by default. */
  openAt?: string;
  onBlur?: () => void;
  testID?: string;
};

export type CameraViewProps = {
  torchOn: boolean;
  /** Called for every frame in which a code is seen. */
  onCode: (text: string) => void;
  onTorchFound: () => void;
  onRefused: (why: PermissionRefusal) => void;
};
