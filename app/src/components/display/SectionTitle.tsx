import type {ReactNode, ReactElement} from 'react';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Text} from './Text';

type Props = {title: string; detail?: string; action?: ReactNode};

export const SectionTitle = ({title, detail, action}: Props): ReactElement => (
  <Row>
    <Stack grow gap="xxs">
      <Text variant="subheading" level={2}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
    {action}
  </Row>
);
