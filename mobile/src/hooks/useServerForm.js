import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { UPLOADING } from '../api/media';
import { DOUBLE_TAP_MS } from '../constants/doubleTaps';
import { asTyped, changedFrom, isBlank, readField } from '../utils/formRules';
import { useAction } from './useAction';
import { useMoney } from './useClub';

function resolve(rules, typed, money) {
  const values = {};
  const errors = {};
  for (const [name, rule] of Object.entries(rules)) {
    const { value, problem } = readField(rule, typed[name], money);
    values[name] = value;
    if (problem)
      errors[name] = { type: 'rule', message: `${rule.title} ${problem}.` };
  }
  return { values, errors };
}

/** A field, and the one whose error she may mend by changing it. */
const ALSO_MENDS = {
  price7Cents: 'price14Cents',
  minCents: 'maxCents',
  from: 'to',
  proofPhotos: 'proof',
};

/** A form checked by generated `rules` and sent by `submit`. A failure keeps all she typed. */
export function useServerForm({
  rules,
  defaults = {},
  submit,
  sendsOnEnter = true,
  sendsChangesOnly,
  ...actionOptions
}) {
  const queryClient = useQueryClient();
  const money = useMoney();
  const names = Object.keys(rules);
  // The library moves focus a moment late, which would split fast typing between fields.
  const [inputs] = useState(() => new Map());
  const start = Object.fromEntries(
    names.map((name) => [name, asTyped(rules[name], defaults[name])]),
  );
  /** The fields whose upload has failed. Sending now would leave it out. */
  const [failedUploads, setFailedUploads] = useState([]);
  const form = useForm({
    defaultValues: start,
    // Fresh values reach the fields that she has not touched.
    values: sendsChangesOnly ? start : undefined,
    resetOptions: { keepDirtyValues: sendsChangesOnly },
    resolver: (typed) => resolve(rules, typed, money),
  });
  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const other = ALSO_MENDS[name];
          if (other && getFieldState(other).error) trigger(other);
        },
      }),
    [subscribe, getFieldState, trigger],
  );
  const action = useAction(
    ({ values, extra }, intent) =>
      submit(
        {
          ...(sendsChangesOnly
            ? changedFrom(values, resolve(rules, start, money).values)
            : values),
          ...extra,
        },
        intent,
      ),
    {
      ...actionOptions,
      onDone: (result, { values }) => actionOptions.onDone?.(result, values),
      onError({ fields = {} }) {
        Object.entries(fields).forEach(([name, message], index) =>
          form.setError(name, { message }, { shouldFocus: index === 0 }),
        );
      },
    },
  );

  /** `extra` joins the values, for a form with more than one button. */
  const send = form.handleSubmit((values, extra) => {
    if (!queryClient.isMutating(UPLOADING) && failedUploads.length === 0)
      action.run({ values, extra });
  });

  /** Enter moves to the next required field that is empty, or else sends. */
  function advanceFrom(name) {
    const next = names
      .slice(names.indexOf(name) + 1)
      .find((later) => rules[later].required && isBlank(form.getValues(later)));
    if (next) inputs.get(next)?.focus();
    else if (!sendsOnEnter) Keyboard.dismiss();
    else if (Date.now() - (action.succeededAt ?? 0) > DOUBLE_TAP_MS) send();
  }

  // Only what is read of it is tracked.
  void form.formState.dirtyFields;

  return {
    ...form,
    rules,
    saved: start,
    inputs,
    failedUploads,
    setFailedUploads,
    send,
    sendAgain: () => send(action.lastInput.extra),
    advanceFrom,
    isSending: action.isPending,
    failure: action.error,
  };
}
