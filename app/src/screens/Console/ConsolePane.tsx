import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ConsoleTab, ConsoleTabProps} from '../../navigation/types';
import {Contained} from '../Problem/Contained';

type Props = Omit<ConsoleTabProps, 'onCount'> & {
  tab: ConsoleTab;
  onCount: (key: string, count: number) => void;
};

export const ConsolePane = ({tab, onCount, ...props}: Props): ReactElement => {
  const report = useCallback(
    (count: number) => onCount(tab.key, count),
    [onCount, tab.key],
  );
  return (
    <View style={props.active ? styles.shown : styles.hidden}>
      <Contained>
        <tab.component {...props} onCount={report} />
      </Contained>
    </View>
  );
};

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});
