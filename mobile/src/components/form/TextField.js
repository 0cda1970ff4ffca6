import { useState } from 'react';
import { useMoney } from '../../hooks/useClub';
import { parseCents } from '../../utils/money';
import { IconButton } from '../ui';
import { FieldFrame, useField } from './Form';
import { Input } from './Input';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

const KEYBOARDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: VERBATIM,
  cents: { inputMode: 'decimal' },
};

/** `tidy` rewrites what she types or pastes as it arrives. */
export function TextField({
  name,
  label,
  hint: advice,
  tidy = (text) => text,
  ...props
}) {
  const { value, onChange, register, form, rule, ...frame } = useField(
    name,
    label,
  );
  const money = useMoney();
  // An amount shows how it was read, since 1.200 means different things in different places.
  const cents = rule.format === 'cents' ? parseCents(value) : null;
  const hint = cents === null ? advice : money(cents);
  return (
    <FieldFrame {...frame} hint={hint}>
      <Input
        ref={register}
        aria-label={frame.label}
        aria-describedby={frame.error || hint ? frame.noteId : undefined}
        accessibilityHint={frame.error ?? hint}
        isInvalid={Boolean(frame.error)}
        value={value ?? ''}
        onChangeText={(text) => onChange(tidy(text, value ?? ''))}
        {...(!props.multiline && {
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: () => form.advanceFrom(name),
        })}
        {...KEYBOARDS[rule.format]}
        {...props}
      />
    </FieldFrame>
  );
}

export function PasswordField({ name = 'password', isNew, ...props }) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      name={name}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters.' : undefined}
      trailing={
        <IconButton
          kind="bare"
          tone="quiet"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
