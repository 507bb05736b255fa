import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from '../display/ListRow';
import type {IconComponent} from '../theme/primitives';
import {Sheet, type SheetProps} from './Sheet';

export type SheetAction = {
  label: string;
  detail?: string;
  icon: IconComponent;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = Omit<SheetProps, 'locked'> & {actions: readonly SheetAction[]};

/** A menu that closes once something is chosen. Destructive rows go last. */
export const ActionSheet = ({
  actions,
  children,
  ...sheet
}: Props): ReactElement => {
  const ordered = [
    ...actions.filter(action => !action.destructive),
    ...actions.filter(action => action.destructive),
  ];
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {ordered.map(({label, onPress, ...row}) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </View>
    </Sheet>
  );
};
