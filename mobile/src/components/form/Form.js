import { useIsMutating } from '@tanstack/react-query';
import { createContext, use, useEffect, useId } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { UPLOADING } from '../../api/media';
import { announce } from '../../device/announcing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Stack } from '../layout/Stack';
import { Button, Notice, Quiet, Text } from '../ui';

const FormContext = createContext();

/** Holds the fields of a `useServerForm`. In a browser it is a real <form>. */
export function Form({ form, label, children }) {
  // A password manager may submit the <form> itself, which would reload the page.
  function sendOnSubmit(element) {
    if (!element) return;
    element.onsubmit = (event) => {
      event.preventDefault();
      form.send();
    };
  }

  return (
    <FormContext value={form}>
      <Stack
        ref={Platform.select({ web: sendOnSubmit })}
        role="form"
        aria-label={label}
        gap={20}
      >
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
    register(input) {
      field.ref(input);
      form.inputs.set(name, input);
    },
    form,
    rule,
    label: label ?? rule.title,
    error: fieldState.error?.message,
    noteId: useId(),
  };
}

/** A label above, and the error or a hint below. */
export function FieldFrame({ label, error, hint, noteId, children }) {
  useEffect(() => announce(error), [error]);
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
  const { send, sendAgain, isSending, failure, rules, control, failedUploads } =
    use(FormContext);
  const isUploading = useIsMutating(UPLOADING) > 0;
  const { errors } = useFormState({ control });
  // In a long form, the fields at fault may be out of sight.
  const atFault = Object.keys(rules).filter((name) => errors[name]);
  const isOnline = useIsOnline();
  const isShownByField = Object.keys(failure?.fields ?? {}).some(
    (name) => rules[name],
  );
  return (
    <Stack gap={12}>
      {failure && !isShownByField && (
        <Notice tone="bad" text={failure.message}>
          {failure.isOutage && (
            <Button compact writes label="Try again" onPress={sendAgain} />
          )}
        </Notice>
      )}
      {Object.keys(rules).length > 5 && atFault.length > 0 && (
        <Notice
          tone="bad"
          text={`Check: ${atFault.map((name) => rules[name].title).join(', ')}.`}
        />
      )}
      {failedUploads.length > 0 && (
        <Notice
          tone="bad"
          text="An upload above has failed. Retry it or dismiss it first."
        />
      )}
      <Button
        writes
        disabled={failedUploads.length > 0}
        label={label}
        busy={isSending || isUploading}
        onPress={send}
        {...props}
      />
      {!isOnline && (
        <Quiet centred>{"You're offline. Nothing you typed is lost."}</Quiet>
      )}
    </Stack>
  );
}
