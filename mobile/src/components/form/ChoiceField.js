import { toggled } from '../../utils/lists';
import { Chips } from '../ui';
import { FieldFrame, useField } from './Form';

/** One of `values` or, for a list field, several. An optional choice can be pressed off. */
export function ChoiceField({ name, label, ...choices }) {
  const { value, onChange, rule, ...frame } = useField(name, label);

  function toggle(pressed) {
    if (Array.isArray(value)) onChange(toggled(value, pressed));
    else onChange(pressed === value && !rule.required ? '' : pressed);
  }

  return (
    <FieldFrame {...frame}>
      <Chips label={frame.label} chosen={value} onPress={toggle} {...choices} />
    </FieldFrame>
  );
}
