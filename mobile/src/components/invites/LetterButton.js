import { useState } from 'react';
import { View } from 'react-native';
import { actOnMember } from '../../api/account';
import { resetLetter } from '../../utils/letters';
import { ActionButton, Notice, Text } from '../ui';
import { SendButtons } from './SendButtons';

/** Makes a link or a code, then offers the ways to send it. `write` resolves to a letter. */
export function LetterButton({ label, write, note }) {
  const [letter, setLetter] = useState();
  if (!letter)
    return (
      <ActionButton
        compact
        label={label}
        write={write}
        onDone={(written) => setLetter(written)}
      />
    );
  return (
    <View style={{ width: '100%' }}>
      <Notice text={`Send this to ${letter.to} and no one else. ${note}`}>
        <Text variant="small" selectable>
          {letter.text.split('\n').at(-1)}
        </Text>
        <SendButtons letter={letter} />
      </Notice>
    </View>
  );
}

export const ResetLinkButton = ({ member }) => (
  <LetterButton
    label="Reset link"
    note="It works once, for a day."
    write={async (_, intent) =>
      resetLetter(member, await actOnMember(member.id, 'reset-link', intent))
    }
  />
);
