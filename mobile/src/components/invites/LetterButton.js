import { useState } from 'react';
import { View } from 'react-native';
import { actOnMember, readResetLinkStanding } from '../../api/account';
import { ask } from '../../stores/overlays';
import { resetLetter } from '../../utils/letters';
import { dateAndTime } from '../../utils/wording';
import { ActionButton, Notice, Text } from '../ui';
import { SendButtons } from './SendButtons';

/** A letter's link, and the ways to send it. */
export const ReadyLetter = ({ letter, note, onSent }) => (
  <View style={{ width: '100%' }}>
    <Notice text={`Send this to ${letter.to} and no one else. ${note}`}>
      <Text variant="small" selectable>
        {letter.text.split('\n').at(-1)}
      </Text>
      <SendButtons letter={letter} onSent={onSent} />
    </Notice>
  </View>
);

/** Makes a link that can be shown only once. `write` resolves to a letter, or to nothing if she thinks again. */
export function LetterButton({ note, onSent, ...button }) {
  const [letter, setLetter] = useState();
  return letter ? (
    <ReadyLetter letter={letter} note={note} onSent={onSent} />
  ) : (
    <ActionButton
      compact
      {...button}
      onDone={(written) => setLetter(written)}
    />
  );
}

/** It reads afresh, as another admin may have made one a moment ago. */
async function mayMakeResetLink({ id, displayName }) {
  const { expiresAt } = await readResetLinkStanding(id);
  if (!expiresAt) return true;
  return ask({
    title: `Replace ${displayName}'s reset link?`,
    detail: `One made earlier works until ${dateAndTime(expiresAt)}, and may be in her inbox. A new link ends it.`,
    yes: 'Make a new link',
  });
}

export const ResetLinkButton = ({ member, onSent }) => (
  <LetterButton
    label="Reset link"
    note="It works once, for a day."
    onSent={onSent}
    write={async (_, intent) =>
      (await mayMakeResetLink(member)) &&
      resetLetter(member, await actOnMember(member.id, 'reset-link', intent))
    }
  />
);
