import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet, Text } from '../ui';

export const Answers = ({ detail, yes, kind, reply }) => (
  <>
    <Text tone="quiet">{detail}</Text>
    <Button
      label={yes}
      kind={kind === 'danger' ? kind : 'primary'}
      onPress={() => reply(true)}
    />
    <Button label="Not now" kind="secondary" onPress={() => reply(false)} />
  </>
);

export function Question({ title, answer, ...wording }) {
  const [given, hold] = useState(null);
  // iOS cannot present a picker or close a screen until this sheet has gone.
  const reply = Platform.OS === 'ios' ? hold : answer;
  return (
    <Sheet
      title={title}
      visible={given === null}
      onClose={() => reply(false)}
      onDismiss={() => answer(given)}
    >
      <Answers {...wording} reply={reply} />
    </Sheet>
  );
}
