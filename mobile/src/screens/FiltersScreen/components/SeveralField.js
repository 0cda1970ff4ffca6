import { useState } from 'react';
import { suggestions } from '../../../api/listings';
import { FieldFrame, Input, useField } from '../../../components/form';
import { Chips } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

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

  const toggle = (value) =>
    set(
      entered.includes(value)
        ? entered.filter((other) => other !== value)
        : [...entered, value],
    );
  return (
    <FieldFrame {...frame}>
      <Chips
        multiple
        label={`Common ${name}s`}
        options={[...new Set([...commonest, ...entered])].map((value) => ({
          value,
          label: value,
        }))}
        chosen={entered}
        onPress={toggle}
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
