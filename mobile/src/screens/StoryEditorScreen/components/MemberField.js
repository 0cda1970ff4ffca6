import { useState } from 'react';
import { members } from '../../../api/account';
import { Finder } from '../../../components/curation/Finder';
import { FieldFrame, useField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { Avatar } from '../../../components/ui/Avatar';

export function MemberField({ initial }) {
  const { onChange, ...frame } = useField('memberId');
  const [member, setMember] = useState(initial);

  function choose(chosen) {
    setMember(chosen);
    onChange(chosen?.id ?? '');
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
            onPress={() => choose(null)}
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
