import {StackActions} from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import {useEffect, useState, type ReactElement} from 'react';
import {useMeQuery} from '../../api/account';
import {QueryState} from '../../components/data/QueryState';
import {NavigationCard} from '../../components/display/NavigationCard';
import {HomeHeader} from '../../components/layout/HomeHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {workplacesOf} from '../../navigation/workplaces';
import {WorkplaceCard} from './WorkplaceCard';

/** How long saved roles wait for fresh ones, which may hold a role given since. */
const PATIENCE_MS = 1500;

/** Sends a guest Home and someone with one role to its screen. Anyone with more chooses. */
export const Start = ({navigation}: ScreenProps<'Start'>): ReactElement => {
  const me = useMeQuery();
  const [openedAt] = useState(Date.now);
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const settled =
    waited || me.isError || (me.fulfilledTimeStamp ?? 0) >= openedAt;
  const workplaces = settled && me.data ? workplacesOf(me.data) : null;

  useEffect(() => {
    if (workplaces && workplaces.length < 2 && navigation.isFocused()) {
      const [name, params] = workplaces[0]?.to ?? ['Home'];
      navigation.dispatch(StackActions.replace(name, params));
    }
  });

  if (!workplaces || workplaces.length < 2) {
    return (
      <Screen>
        <QueryState query={{...me, data: undefined}} />
      </Screen>
    );
  }
  return (
    <Screen
      gap="md"
      header={
        <HomeHeader
          title="Where to tonight?"
          subtitle={`Signed in as ${me.data?.user.displayName}`}
        />
      }>
      {workplaces.map(workplace => (
        <WorkplaceCard key={workplace.key} workplace={workplace} />
      ))}
      <NavigationCard
        icon={PartyPopper}
        title="Go out as a guest"
        detail="Find an event or scan its code"
        onPress={() => navigation.navigate('Home')}
      />
    </Screen>
  );
};
