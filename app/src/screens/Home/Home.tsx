import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactElement} from 'react';
import {useMeQuery} from '../../api/account';
import {useFindEventsQuery, useJoinedEventsQuery} from '../../api/events';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {SearchBar} from '../../components/controls/SearchBar';
import {SectionTitle} from '../../components/display/SectionTitle';
import {HomeHeader} from '../../components/layout/HomeHeader';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useDebounced} from '../../hooks/useDebounced';
import {useRefresh} from '../../hooks/useRefresh';
import type {ScreenProps} from '../../navigation/types';
import {workplacesOf} from '../../navigation/workplaces';
import {WorkplaceCard} from '../Start/WorkplaceCard';
import {LiveNow} from './LiveNow';
import {NightGrid} from './NightGrid';
import {PastNights} from './PastNights';
import {SearchResults} from './SearchResults';
import {usePosition} from './usePosition';

const LONGEST_SEARCH = 120;

export const Home = ({navigation}: ScreenProps<'Home'>): ReactElement => {
  const [typed, setTyped] = useState('');
  const words = useDebounced(
    [...typed.trim()].slice(0, LONGEST_SEARCH).join(''),
  );
  const position = usePosition();
  const me = useMeQuery();
  const joined = useJoinedEventsQuery();
  const live = useFindEventsQuery({q: words, ...position.point});
  const refresh = useRefresh(me, joined, live);

  const workplaces = me.data ? workplacesOf(me.data) : [];
  const tonight = joined.data?.events.filter(e => e.status === 'live') ?? [];
  const past = joined.data?.events.filter(e => e.status === 'ended') ?? [];

  return (
    <Screen
      gap="section"
      onRefresh={refresh}
      header={
        <HomeHeader
          title="Live Requests"
          subtitle={me.data && `Hi, ${me.data.user.displayName}`}
          actions={
            <IconButton
              variant="onBrand"
              icon={UserRound}
              label="Profile"
              onPress={() => navigation.navigate('Profile')}
            />
          }
        />
      }
      toolbar={
        <SearchBar
          label="Search events and venues"
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={
        <Button
          icon={ScanLine}
          label="Scan event code"
          onPress={() => navigation.navigate('Join')}
        />
      }>
      {words ? (
        <SearchResults words={words} live={live} />
      ) : (
        <>
          {tonight.length > 0 && (
            <Stack>
              <SectionTitle title="You're in" />
              <NightGrid events={tonight} />
            </Stack>
          )}
          {workplaces.length > 0 && (
            <Stack>
              <SectionTitle title="Where you work" />
              {workplaces.map(workplace => (
                <WorkplaceCard key={workplace.key} workplace={workplace} />
              ))}
            </Stack>
          )}
          <LiveNow query={live} position={position} joined={tonight} />
          {past.length > 0 && <PastNights events={past} />}
          <Button
            variant="dashed"
            icon={Plus}
            label="Open a venue"
            onPress={() => navigation.navigate('OpenVenue')}
          />
        </>
      )}
    </Screen>
  );
};
