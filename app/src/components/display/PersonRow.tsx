import type {ReactElement} from 'react';
import {Avatar} from './Avatar';
import {ListRow, type ListRowProps} from './ListRow';

type Props = Pick<ListRowProps, 'detail' | 'trailing' | 'onPress'> & {
  name: string;
};

export const PersonRow = ({name, ...rest}: Props): ReactElement => (
  <ListRow title={name} leading={<Avatar name={name} />} {...rest} />
);
