import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { suggestions } from '../../../api/listings';
import { FieldFrame, Input, useField } from '../../../components/form';
import { Chips } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { useSettled } from '../../../hooks/useSettled';
import { toggled } from '../../../utils/lists';

/** Any number of designers, sizes or colours, typed or from those that the club has. */
export function SeveralField({ name }) {
  const { value, onChange, rule, ...frame } = useField(name);
  // A search that an earlier release kept has one designer, and no list.
  const chosen = [value].flat();
  const [typed, setTyped] = useState('');
  const { data } = useRead({
    ...suggestions(name, useSettled(typed)),
    placeholderData: keepPreviousData,
  });
  // What she is typing counts at once, so that she need not confirm it.
  const [entered, setEntered] = useState(chosen);

  function set(values, text) {
    setEntered(values);
    setTyped(text);
    onChange([...new Set([...values, text.trim()])].filter(Boolean));
  }

  // Choosing a suggestion finishes what she was typing.
  const toggle = (pressed) =>
    set(toggled(entered, pressed), entered.includes(pressed) ? typed : '');

  return (
    <FieldFrame {...frame}>
      <Input
        aria-label={frame.label}
        placeholder={entered.length > 0 ? `Another ${name}` : `Any ${name}`}
        autoCorrect={false}
        maxLength={60}
        value={typed}
        onChangeText={(text) => set(entered, text)}
        onSubmitEditing={() => set(chosen, '')}
      />
      <Chips
        label={`${frame.label} suggestions`}
        values={[...new Set([...(data?.items ?? []), ...entered])]}
        nameOf={String}
        chosen={entered}
        onPress={toggle}
      />
    </FieldFrame>
  );
}
