import { optionsFrom } from '../../utils/labels';
import { Chips } from '../ui';
import { FieldFrame, useField } from './Form';

/** One of `values` or, for a list field, several. An optional choice can be pressed off. */
export function ChoiceField({
  name,
  label,
  values,
  options = optionsFrom(values),
}) {
  const { value, onChange, rule, ...frame } = useField(name, label);
  const multiple = Array.isArray(value);

  function toggle(pressed) {
    if (!multiple) onChange(pressed === value && !rule.required ? '' : pressed);
    else if (value.includes(pressed))
      onChange(value.filter((other) => other !== pressed));
    else onChange([...value, pressed]);
  }

  return (
    <FieldFrame {...frame}>
      <Chips
        label={frame.label}
        options={options}
        multiple={multiple}
        chosen={[value].flat()}
        onPress={toggle}
      />
    </FieldFrame>
  );
}
