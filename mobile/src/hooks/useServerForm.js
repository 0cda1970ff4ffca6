import { useForm } from 'react-hook-form';
import { isBlank, problemWith } from '../services/formRules';
import { useAction } from './useAction';

const resolverFor = (rules) => (values) => {
  const errors = Object.entries(rules)
    .map(([name, rule]) => [
      name,
      { type: 'rule', message: problemWith(rule, values[name]) },
    ])
    .filter(([, { message }]) => message);
  return { values, errors: Object.fromEntries(errors) };
};

/** A form checked by generated `rules` and sent by `submit`. A failure keeps all she typed. */
export function useServerForm({ rules, defaults, submit, ...actionOptions }) {
  const blanks = Object.fromEntries(
    Object.keys(rules).map((name) => [name, '']),
  );
  const form = useForm({
    defaultValues: { ...blanks, ...defaults },
    resolver: resolverFor(rules),
  });
  const action = useAction(submit, {
    ...actionOptions,
    onError({ fields = {} }) {
      Object.entries(fields).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    },
  });
  const send = form.handleSubmit((values) => action.run(values));

  /** Enter moves to the next required field that is empty, or else sends. */
  function advanceFrom(name) {
    const names = Object.keys(rules);
    const next = names
      .slice(names.indexOf(name) + 1)
      .find((later) => rules[later].required && isBlank(form.getValues(later)));
    return next ? form.setFocus(next) : send();
  }

  return {
    ...form,
    rules,
    send,
    advanceFrom,
    isSending: action.isPending,
    failure: action.error,
  };
}
