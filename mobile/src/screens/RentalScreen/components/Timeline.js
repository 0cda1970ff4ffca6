import { Row } from '../../../components/layout';
import { Heading, Icon, Panel, Quiet, Text } from '../../../components/ui';
import { statusLabel } from '../../../utils/labels';
import { hasLapsed } from '../../../utils/rentalWording';
import { dateAndTime } from '../../../utils/wording';

export const Timeline = ({ rental: { timeline, delivery, endedBy } }) => (
  <Panel>
    <Heading>Timeline</Heading>
    {timeline.map(({ status, at }, index) => (
      <Row key={`${status} ${at}`}>
        <Icon
          name={
            index === timeline.length - 1
              ? 'radio-button-on'
              : 'checkmark-circle'
          }
          tone="accent"
        />
        <Text grow>
          {hasLapsed({ status, endedBy })
            ? 'Lapsed'
            : statusLabel(status, delivery)}
        </Text>
        <Quiet>{dateAndTime(at)}</Quiet>
      </Row>
    ))}
  </Panel>
);
