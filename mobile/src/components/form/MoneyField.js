import { useMoney } from '../../hooks/useClub';
import { parseCents } from '../../utils/money';
import { useField } from './Form';
import { TextField } from './TextField';

/** Shows how her amount was read, since 1.200 means different things in different places. */
export function MoneyField({ name, hint, ...props }) {
  const money = useMoney();
  const cents = parseCents(useField(name).value);
  return (
    <TextField
      name={name}
      inputMode="decimal"
      hint={cents === null ? hint : money(cents)}
      {...props}
    />
  );
}
