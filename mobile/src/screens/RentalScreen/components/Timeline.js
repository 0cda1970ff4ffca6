import { Row } from '../../../components/layout';
import { Heading, Icon, Panel, Quiet, Text } from '../../../components/ui';
import { labelOf } from '../../../services/labels';
import { dateAndTime } from '../../../services/wording';

const AT_DEADLINE = {
  requested: 'Without an answer, it is declined on',
  claimed: 'Unless an admin rejects it, the claim is approved on',
  returned: 'It completes by itself on',
};

export const Timeline = ({
  rental: { timeline, status, dueAt, claimBy, actions },
}) => (
  <Panel>
    <Heading>Timeline</Heading>
    {timeline.map((event, index) => (
      <Row key={event.status}>
        <Icon
          name={
            index === timeline.length - 1
              ? 'radio-button-on'
              : 'checkmark-circle'
          }
          tone="accent"
        />
        <Text style={{ flex: 1 }}>{labelOf(event.status)}</Text>
        <Quiet>{dateAndTime(event.at)}</Quiet>
      </Row>
    ))}
    {dueAt && <Quiet>{`${AT_DEADLINE[status]} ${dateAndTime(dueAt)}.`}</Quiet>}
    {actions.includes('claim') && (
      <Quiet>{`Your fit guarantee runs until ${dateAndTime(claimBy)}.`}</Quiet>
    )}
  </Panel>
);
