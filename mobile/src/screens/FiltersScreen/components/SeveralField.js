import { useState } from 'react';
import { suggestions } from '../../../api/listings';
import { FieldFrame, Input, useField } from '../../../components/form';
import { Chips } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { toggled } from '../../../utils/lists';

/** Any number of sizes or colours, from the club's commonest or typed. */
export function SeveralField({ name }) {
  const { value: chosen, onChange, rule, ...frame } = useField(name);
  const [typed, setTyped] = useState('');
  const commonest = useRead(suggestions(name)).data?.items ?? [];
  // What she is typing counts at once, so that she need not confirm it.
  const [entered, setEntered] = useState(chosen);

  function set(values, text = typed) {
    setEntered(values);
    setTyped(text);
    onChange(
      [...new Set([...values, text.trim()])]
        .filter(Boolean)
        .slice(0, rule.maxItems),
    );
  }

  return (
    <FieldFrame {...frame}>
      <Chips
        label={`Common ${name}s`}
        values={[...new Set([...commonest, ...entered])]}
        nameOf={String}
        chosen={entered}
        onPress={(value) => set(toggled(entered, value))}
      />
      <Input
        aria-label={`Another ${name}`}
        placeholder={`Another ${name}`}
        autoCorrect={false}
        maxLength={20}
        value={typed}
        onChangeText={(text) => set(entered, text)}
        onSubmitEditing={() => set(chosen, '')}
      />
    </FieldFrame>
  );
}
