import { useIsFocused } from '@react-navigation/native';
import { Row, Stack } from '../../../components/layout';
import { Button, Quiet, Sheet, Text } from '../../../components/ui';
import { shortDate } from '../../../utils/wording';
import { DecisionButtons } from './DecisionButtons';
import { Marks } from './Marks';
import { ProfileLink } from './ProfileLink';
import { Progress } from './Progress';

/** All that a row of the table has no room for. */
export function ApplicantSheet({ entry, onCorrect, onDecided, onClose }) {
  const { name, email, handle, about, createdAt } = entry;
  return (
    <Sheet title={name} visible={useIsFocused()} onClose={onClose}>
      <Marks entry={entry} showsStage />
      <Row>
        <Stack grow gap={2}>
          <Text selectable>{email}</Text>
          <Quiet>{`Applied ${shortDate(createdAt)}`}</Quiet>
        </Stack>
        <Button
          compact
          icon="create-outline"
          label="Correct"
          onPress={onCorrect}
        />
      </Row>
      {about ? <Text selectable>{about}</Text> : null}
      {handle ? <ProfileLink {...entry} /> : null}
      <Progress entry={entry} />
      <DecisionButtons entries={[entry]} onDone={onDecided} />
    </Sheet>
  );
}
