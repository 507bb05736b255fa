import Disc3 from 'lucide-react-native/icons/disc-3';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useVenueEventsQuery} from '../../api/manage';
import {IconButton} from '../../components/controls/IconButton';
import {QueryState} from '../../components/data/QueryState';
import {NavigationCard} from '../../components/display/NavigationCard';
import {Notice} from '../../components/feedback/Notice';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useGoBack} from '../../hooks/useGoBack';
import {useGoTo} from '../../hooks/useGoTo';
import {useRefresh} from '../../hooks/useRefresh';
import {useWidthClass} from '../../hooks/useWidthClass';
import {managerCards} from '../../navigation/registry';
import type {ScreenProps} from '../../navigation/types';
import {ManagerOnly} from './ManagerOnly';
import {Tonight} from './Tonight';

export const ManageVenue = ({
  route: {
    params: {venueId},
  },
  navigation,
}: ScreenProps<'ManageVenue'>): ReactElement => {
  const goBack = useGoBack();
  const goTo = useGoTo();
  const events = useVenueEventsQuery(venueId);
  const refresh = useRefresh(events);
  const sideBySide = useWidthClass() === 'tablet';
  return (
    <ManagerOnly venueId={venueId} title="Manage venue">
      {({venue}) => {
        const panes = [
          <Stack key="tonight" grow={sideBySide}>
            {!venue.partner && (
              <Notice
                tone="waiting"
                title="Waiting for approval"
                detail="Guests can already join by code. Listing and boosts start once the venue is approved."
              />
            )}
            <QueryState query={events}>
              {answer => <Tonight venue={venue} events={answer.events} />}
            </QueryState>
          </Stack>,
          <Stack key="areas" grow={sideBySide}>
            <NavigationCard
              icon={Disc3}
              title="DJ booth"
              detail="Work the live request queue"
              onPress={() => navigation.navigate('Booth', {venueId})}
            />
            {managerCards.map(({to, ...card}) => (
              <NavigationCard
                key={card.title}
                {...card}
                onPress={() => goTo(to(venue))}
              />
            ))}
          </Stack>,
        ];
        return (
          <Screen
            width="wide"
            gap="section"
            onRefresh={refresh}
            header={
              <InnerHeader
                align="start"
                title={venue.name}
                subtitle={venue.city}
                onBack={goBack}
                actions={
                  <IconButton
                    icon={UserRound}
                    label="Profile"
                    onPress={() => navigation.navigate('Profile')}
                  />
                }
              />
            }>
            {sideBySide ? (
              <Row align="flex-start" gap="section">
                {panes}
              </Row>
            ) : (
              panes
            )}
          </Screen>
        );
      }}
    </ManagerOnly>
  );
};
