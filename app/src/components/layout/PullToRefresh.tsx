import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {brand} from '../../constants/palettes';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => unknown;
};

/** Spins until `onRefresh` settles, and never for a background refetch. */
export const PullToRefresh = ({onRefresh, ...rest}: Props): ReactElement => {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={brand.orange}
      colors={[brand.orange]}
      {...rest}
    />
  );
};
