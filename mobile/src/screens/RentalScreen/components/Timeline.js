import { Row } from '../../../components/layout';
import { Heading, Icon, Panel, Quiet, Text } from '../../../components/ui';
import { statusLabel } from '../../../utils/labels';
import { dateAndTime } from '../../../utils/wording';

export const Timeline = ({ rental: { timeline, delivery } }) => (
  <Panel>
    <Heading>Timeline</Heading>
    {timeline.map(({ status, at }, index) => (
      <Row key={status}>
        <Icon
          name={
            index === timeline.length - 1
              ? 'radio-button-on'
              : 'checkmark-circle'
          }
          tone="accent"
        />
        <Text grow>{statusLabel(status, delivery)}</Text>
        <Quiet>{dateAndTime(at)}</Quiet>
      </Row>
    ))}
  </Panel>
);
