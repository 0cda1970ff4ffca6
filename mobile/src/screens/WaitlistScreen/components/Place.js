import { Stack } from '../../../components/layout';
import { Heading, Panel, Text } from '../../../components/ui';
import { styles } from '../WaitlistScreen.styles';

export const Place = ({ heading, position, detail }) => (
  <Panel style={styles.place}>
    <Stack centred gap={8}>
      <Heading centred>{heading}</Heading>
      <Text variant="display" tone="accent" style={styles.position}>
        {`No. ${position.toLocaleString()}`}
      </Text>
      <Text tone="quiet" centred>
        {detail}
      </Text>
    </Stack>
  </Panel>
);
