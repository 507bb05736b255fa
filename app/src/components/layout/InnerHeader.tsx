import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode, ReactElement} from 'react';
import {View} from 'react-native';
import {sizes, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';
import {Column} from './Column';
import {useScreenInsets} from './screenContexts';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons or a status chip. */
  actions?: ReactNode;
  /** `start` leaves more room for a long title beside several actions. */
  align?: 'center' | 'start';
};

export const InnerHeader = ({
  title,
  subtitle,
  onBack,
  actions,
  align = 'center',
}: Props): ReactElement => {
  const styles = useStyles();
  const centered = align === 'center';
  return (
    <View style={[styles.header, {paddingTop: useScreenInsets().top}]}>
      <Column style={styles.bar}>
        {(onBack || centered) && (
          <View style={[styles.side, centered && styles.balanced]}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                variant="ring"
                label="Back"
                onPress={onBack}
              />
            )}
          </View>
        )}
        <View style={styles.titles}>
          <Text
            variant="subheading"
            level={1}
            centered={centered}
            numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              tone="muted"
              centered={centered}
              numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.side, centered && styles.balanced]}>
          {actions}
        </View>
      </Column>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  side: {flexDirection: 'row', alignItems: 'center'},
  balanced: {minWidth: sizes.target},
  titles: {flex: 1},
}));
