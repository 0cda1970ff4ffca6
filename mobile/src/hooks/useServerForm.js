import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { UPLOADING } from '../api/media';
import { DOUBLE_TAP_MS } from '../services/doubleTaps';
import { isBlank, readField } from '../services/formRules';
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

/** A form checked by generated `rules` and sent by `submit`. A failure keeps all she typed. */
export function useServerForm({
  rules,
  defaults = {},
  submit,
  sendsOnEnter = true,
  ...actionOptions
}) {
  const queryClient = useQueryClient();
  const money = useMoney();
  const names = Object.keys(rules);
  // The library moves focus a moment late, which would split fast typing between fields.
  const [inputs] = useState(() => new Map());
  const startingValue = (name) =>
    defaults[name] ?? (rules[name].maxItems ? [] : '');
  const form = useForm({
    defaultValues: Object.fromEntries(
      names.map((name) => [name, startingValue(name)]),
    ),
    resolver: (typed) => resolve(rules, typed, money),
  });
  const action = useAction(
    ({ values, extra }, intent) => submit({ ...values, ...extra }, intent),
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
    if (!queryClient.isMutating(UPLOADING)) action.run({ values, extra });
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

  return {
    ...form,
    rules,
    inputs,
    send,
    sendAgain: () => send(action.lastInput.extra),
    advanceFrom,
    isSending: action.isPending,
    failure: action.error,
  };
}
