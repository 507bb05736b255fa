import type {ReactElement} from 'react';
import {EventStatusChip} from '../../components/display/EventStatusChip';
import {NavigationCard} from '../../components/display/NavigationCard';
import {useGoTo} from '../../hooks/useGoTo';
import type {Workplace} from '../../navigation/workplaces';

type Props = {workplace: Workplace};

export const WorkplaceCard = ({
  workplace: {icon, title, detail, live, to},
}: Props): ReactElement => {
  const goTo = useGoTo();
  return (
    <NavigationCard
      icon={icon}
      title={title}
      detail={detail}
      badge={live && <EventStatusChip status="live" />}
      onPress={() => goTo(to)}
    />
  );
};
