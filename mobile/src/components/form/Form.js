import { createContext, use, useId } from 'react';
import { useController } from 'react-hook-form';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Stack } from '../layout/Stack';
import { Button, Notice, Quiet, Text } from '../ui';

const FormContext = createContext();

/** Holds the fields of a `useServerForm`. In a browser it is a real <form>. */
export function Form({ form, label, children }) {
  return (
    <FormContext value={form}>
      <Stack role="form" aria-label={label} gap={20}>
        {children}
      </Stack>
    </FormContext>
  );
}

export function useField(name, label) {
  const form = use(FormContext);
  const { field, fieldState } = useController({ name, control: form.control });
  const rule = form.rules[name];
  return {
    value: field.value,
    onChange: field.onChange,
    register: field.ref,
    form,
    rule,
    label: label ?? rule.title,
    error: fieldState.error?.message,
    noteId: useId(),
  };
}

/** A label above, and the error or a hint below. */
export function FieldFrame({ label, error, hint, noteId, children }) {
  return (
    <Stack gap={8}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Quiet id={noteId} role="alert" tone="bad">
          {error}
        </Quiet>
      ) : null}
      {hint && !error ? <Quiet id={noteId}>{hint}</Quiet> : null}
    </Stack>
  );
}

/** Sends the form, and shows any failure that no field shows. */
export function SubmitButton({ label, ...props }) {
  const { send, isSending, failure, rules } = use(FormContext);
  const isOnline = useIsOnline();
  const isShownByField = Object.keys(failure?.fields ?? {}).some(
    (name) => rules[name],
  );
  return (
    <Stack gap={12}>
      {failure && !isShownByField && (
        <Notice tone="bad" text={failure.message} />
      )}
      <Button
        writes
        label={failure?.isOutage ? 'Try again' : label}
        busy={isSending}
        onPress={send}
        {...props}
      />
      {!isOnline && (
        <Quiet centred>Reconnect to continue. Nothing you typed is lost.</Quiet>
      )}
    </Stack>
  );
}
