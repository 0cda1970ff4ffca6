import { Row, Stack } from '../layout/Stack';
import { Quiet, Text } from './Text';

/** A few counts side by side, from rows of `[label, count, tone]`. */
export const Figures = ({ rows }) => (
  <Row gap={4}>
    {rows.map(([label, count, tone]) => (
      <Stack key={label} accessible grow centred gap={0}>
        <Text variant="section" tone={count > 0 ? tone : 'quiet'}>
          {count.toLocaleString()}
        </Text>
        <Quiet centred>{label}</Quiet>
      </Stack>
    ))}
  </Row>
);
