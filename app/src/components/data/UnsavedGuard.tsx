import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {askBeforeUnload} from '../../utils/page';
import {ConfirmDialog} from '../overlays/ConfirmDialog';

type Props = {
  /** True while there is typed text to lose. Make it false before leaving after a save. */
  when: boolean;
};

/** Asks before the screen is left by a back button, a gesture or a closed tab. */
export const UnsavedGuard = ({when}: Props): ReactElement => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({data}) => setLeaving(data.action));
  useEffect(() => (when ? askBeforeUnload() : undefined), [when]);
  // A save that navigates at once does so before `when` has turned false.
  useEffect(() => {
    if (leaving && !when) {
      setLeaving(null);
      navigation.dispatch(leaving);
    }
  }, [leaving, when, navigation]);

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null && when}
      title="Discard what you typed?"
      message="It hasn't been sent or saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) {
          navigation.dispatch(leaving);
        }
      }}
    />
  );
};
