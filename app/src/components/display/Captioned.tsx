import type {ReactElement} from 'react';
import {Stack} from '../layout/Stack';
import {Text, type TextTone} from './Text';

type Props = {title: string; detail?: string; tone?: TextTone};

/** A title over one line of detail, filling the middle of a row. */
export const Captioned = ({title, detail, tone}: Props): ReactElement => (
  <Stack grow gap="xxs">
    <Text variant="rowTitle" tone={tone}>
      {title}
    </Text>
    {detail ? (
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    ) : null}
  </Stack>
);
