import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../../constants/metrics';
import {useTheme} from '../../hooks/useTheme';
import {Touchable} from '../controls/Touchable';
import type {IconComponent} from '../theme/primitives';
import {Captioned} from './Captioned';
import {IconTile} from './IconTile';

export type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconComponent;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Chips or buttons at the right, which stay outside the row's own button. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Whether a press leads to another screen. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
};

export const ListRow = ({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  destructive,
  chevron = Boolean(onPress) && !trailing && !destructive,
  disabled,
}: ListRowProps): ReactElement => {
  const {colors} = useTheme();
  const tone = destructive ? 'danger' : undefined;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <Captioned title={title} detail={detail} tone={tone} />
      {chevron && <ChevronRight size={sizes.icon} color={colors.muted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  main: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
