import { DayPicker } from '../../../components/calendar/DayPicker';
import { FieldFrame, useField } from '../../../components/form';
import { Button, Panel } from '../../../components/ui';
import { TERMS } from '../../../generated/terms';
import { useClub } from '../../../hooks/useClub';
import {
  countDays,
  formatDay,
  formatSpan,
  spanAfterTap,
} from '../../../utils/days';

function describe(from, to) {
  if (!from) return 'Choose your first day, then your last.';
  if (!to)
    return `${formatDay(from)}. Choose a last day if you need it for longer.`;
  return countDays({ from, to }) > TERMS.longestDays
    ? `${formatSpan(from, to)}. One rental cannot cover it all: ${TERMS.longestDays} days is the most.`
    : formatSpan(from, to);
}

export function DatesField() {
  const { today } = useClub();
  const first = useField('from');
  const last = useField('to');

  function set({ from, to }) {
    first.onChange(from);
    last.onChange(to);
  }

  const span = { from: first.value, to: last.value };
  return (
    <FieldFrame
      label="Available dates"
      hint={describe(first.value, last.value)}
      error={last.error}
    >
      <Panel>
        <DayPicker
          opensAt={first.value || today}
          from={first.value}
          to={last.value}
          canPick={(day) => day > today}
          onPick={(day) => set(spanAfterTap(span, day))}
        />
        {first.value ? (
          <Button
            compact
            kind="link"
            label="Any dates"
            onPress={() => set({ from: '', to: '' })}
          />
        ) : null}
      </Panel>
    </FieldFrame>
  );
}
