import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode, ReactElement} from 'react';
import {sizes} from '../../constants/metrics';
import {useTheme} from '../../hooks/useTheme';
import {Row} from '../layout/Row';
import type {IconComponent} from '../theme/primitives';
import {Captioned} from './Captioned';
import {Card} from './Card';
import {IconTile} from './IconTile';

type Props = {
  icon: IconComponent;
  title: string;
  detail?: string;
  /** Before the chevron, such as a status chip. */
  badge?: ReactNode;
  selected?: boolean;
  onPress: () => void;
};

export const NavigationCard = ({
  icon,
  title,
  detail,
  badge,
  selected,
  onPress,
}: Props): ReactElement => {
  const {colors} = useTheme();
  return (
    <Card variant={selected ? 'highlight' : 'plain'} onPress={onPress}>
      <Row>
        <IconTile icon={icon} size={56} />
        <Captioned title={title} detail={detail} />
        {badge}
        <ChevronRight size={sizes.icon} color={colors.muted} />
      </Row>
    </Card>
  );
};
