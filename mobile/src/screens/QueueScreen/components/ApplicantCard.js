import { Row, Stack } from '../../../components/layout';
import { Tick } from '../../../components/table';
import { IconButton, Panel, Quiet, Text } from '../../../components/ui';
import { shortDate } from '../../../utils/wording';
import { Marks } from './Marks';
import { ProfileLink } from './ProfileLink';
import { Progress } from './Progress';

export function ApplicantCard({ entry, showsStage, selection, onCorrect }) {
  const { name, email, handle, about, createdAt } = entry;
  return (
    <Panel>
      <Row gap={0}>
        <Stack grow>
          <Tick item={entry} selection={selection}>
            <Stack grow gap={2}>
              <Text variant="strong">{name}</Text>
              <Quiet>{email}</Quiet>
              <Quiet>{`Applied ${shortDate(createdAt)}`}</Quiet>
            </Stack>
          </Tick>
        </Stack>
        <IconButton
          once
          kind="bare"
          tone="quiet"
          icon="create-outline"
          label={`Correct the details of ${name}`}
          onPress={onCorrect}
        />
      </Row>
      <Marks entry={entry} showsStage={showsStage} />
      {about ? <Text variant="small">{about}</Text> : null}
      {handle ? <ProfileLink {...entry} /> : null}
      <Progress entry={entry} />
    </Panel>
  );
}
