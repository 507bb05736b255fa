import type {VenueAnswer} from '@live-requests/domain/events/schemas';
import type {ReactElement} from 'react';
import {QueryState, usableData} from '../../components/data/QueryState';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useLiveVenue} from '../../hooks/useLiveVenue';

type Props = {
  venueId: string;
  title: string;
  children: (answer: VenueAnswer) => ReactElement;
};

/** Draws its screen once the venue has loaded and the user is its manager. */
export const ManagerOnly = ({
  venueId,
  title,
  children,
}: Props): ReactElement => {
  const query = useLiveVenue(venueId);
  const goBack = useGoBack();
  const answer = usableData(query);
  return answer?.role === 'manager' ? (
    children(answer)
  ) : (
    <Screen header={<InnerHeader title={title} onBack={goBack} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            picture="shield"
            title="Managers only"
            hint="Ask the venue's manager for the role."
          />
        )}
      </QueryState>
    </Screen>
  );
};
