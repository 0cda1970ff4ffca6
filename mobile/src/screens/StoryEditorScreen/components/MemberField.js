import { members } from '../../../api/account';
import { Finder } from '../../../components/curation/Finder';
import { FieldFrame, useField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { Avatar } from '../../../components/ui/Avatar';

export function MemberField({ initial }) {
  const { value, onChange, form, ...frame } = useField('memberId');
  const member = [initial, form.getValues('member')].find(
    (one) => one?.id === value,
  );

  function choose({ id, displayName, avatarUrl }) {
    // In the form, so that her draft can still show who it is.
    form.setValue('member', { id, displayName, avatarUrl });
    onChange(id);
  }

  return (
    <FieldFrame {...frame}>
      {member ? (
        <Row>
          <Avatar person={member} />
          <Text variant="strong" grow>
            {member.displayName}
          </Text>
          <Button
            compact
            kind="link"
            label="Change"
            onPress={() => onChange('')}
          />
        </Row>
      ) : (
        <Finder
          label="Find a member"
          sourceFor={members}
          renderMatch={(match) => (
            <Button
              key={match.id}
              compact
              label={`${match.displayName} (${match.email})`}
              disabled={match.status !== 'active'}
              onPress={() => choose(match)}
            />
          )}
        />
      )}
    </FieldFrame>
  );
}
