import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

/** Rows of `[label, value]`. A row with no value is left out. */
export const Facts = ({ rows }) => (
  <Stack gap={8}>
    {rows
      .filter(([, value]) => value)
      .map(([label, value, variant = 'body']) => (
        <Row key={label} spread style={{ alignItems: 'flex-start' }}>
          <Text
            variant={variant}
            tone={variant === 'body' ? 'quiet' : 'text'}
            style={{ flexShrink: 0, maxWidth: '60%' }}
          >
            {label}
          </Text>
          <Text variant={variant} selectable style={{ textAlign: 'right' }}>
            {value}
          </Text>
        </Row>
      ))}
  </Stack>
);
