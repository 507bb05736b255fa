import X from 'lucide-react-native/icons/x';
import {
  lazy,
  Suspense,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useWidthClass} from '../../hooks/useWidthClass';
import {IconButton} from '../controls/IconButton';
import {SectionTitle} from '../display/SectionTitle';
import {LoadingState} from '../feedback/LoadingState';
import {CenteredPanel} from './CenteredPanel';
import type {PanelProps} from './DraggablePanel';
import {Overlay} from './Overlay';

export type SheetProps = PropsWithChildren<{
  visible: boolean;
  title: string;
  detail?: string;
  onClose: () => void;
  /** Holds it open, as while a payment is in flight. */
  locked?: boolean;
}>;

// The gesture and animation libraries are large, so a browser fetches them on
// first use. If the network is down by then, the sheet opens as a dialog.
const PhonePanel = lazy<ComponentType<PanelProps>>(() =>
  import('./DraggablePanel').then(
    ({DraggablePanel}) => ({default: DraggablePanel}),
    () => ({default: CenteredPanel}),
  ),
);

/** Rises from the foot of a phone, and is centred on anything wider. */
export const Sheet = ({
  visible,
  title,
  detail,
  onClose,
  locked,
  children,
}: SheetProps): ReactElement | null => {
  const Panel: ComponentType<PanelProps> =
    useWidthClass() === 'phone' ? PhonePanel : CenteredPanel;
  if (!visible) {
    return null;
  }
  const close = () => !locked && onClose();
  return (
    <Overlay label={title} onClose={close} closeOnScrim>
      <Suspense fallback={<LoadingState />}>
        <Panel onClose={onClose} locked={locked}>
          <SectionTitle
            title={title}
            detail={detail}
            action={
              <IconButton
                icon={X}
                label="Close"
                disabled={locked}
                onPress={onClose}
              />
            }
          />
          {children}
        </Panel>
      </Suspense>
    </Overlay>
  );
};
