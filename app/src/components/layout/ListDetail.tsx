import type {ReactNode, ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';
import {useWidthClass} from '../../hooks/useWidthClass';

type Props = {
  list: ReactNode;
  /** The chosen item's view, or nothing while none is chosen. */
  detail: ReactNode;
  /** Fills a tablet's right pane until something is chosen. */
  placeholder?: ReactNode;
};

/** Side by side on a tablet; on a phone the detail takes the list's place. */
export const ListDetail = ({
  list,
  detail,
  placeholder,
}: Props): ReactElement => {
  const styles = useStyles();
  const split = useWidthClass() === 'tablet';
  return (
    <View style={styles.panes}>
      <View
        style={[
          split ? styles.listPane : styles.pane,
          !split && Boolean(detail) && styles.hidden,
        ]}>
        {list}
      </View>
      {split || detail ? (
        <View style={styles.pane}>{detail || placeholder}</View>
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
  listPane: {
    width: '42%',
    minWidth: 340,
    maxWidth: 460,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  hidden: {display: 'none'},
}));
