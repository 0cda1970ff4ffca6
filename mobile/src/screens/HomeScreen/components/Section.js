import { Row, Stack } from '../../../components/layout';
import { Button, Heading, Text } from '../../../components/ui';
import { TOUCH_SIZE } from '../../../theme';

export const Section = ({ title, kind, onSeeAll, children }) => (
  <Stack gap={8}>
    <Row spread style={{ minHeight: TOUCH_SIZE }}>
      <Stack grow gap={0}>
        {kind && (
          <Text variant="caps" tone="accent">
            {kind}
          </Text>
        )}
        <Heading>{title}</Heading>
      </Stack>
      {onSeeAll && (
        <Button
          compact
          kind="link"
          label="See all"
          aria-label={`See all: ${title}`}
          onPress={onSeeAll}
        />
      )}
    </Row>
    {children}
  </Stack>
);
