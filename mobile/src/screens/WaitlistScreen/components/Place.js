import { Stack } from '../../../components/layout';
import { Heading, Panel, Text } from '../../../components/ui';

export const Place = ({ heading, position, detail }) => (
  <Panel style={{ paddingVertical: 28 }}>
    <Stack centred gap={8}>
      <Heading centred>{heading}</Heading>
      <Text
        variant="display"
        tone="accent"
        style={{ fontSize: 64, lineHeight: 72 }}
      >
        {`No. ${position.toLocaleString()}`}
      </Text>
      <Text tone="quiet" centred>
        {detail}
      </Text>
    </Stack>
  </Panel>
);
