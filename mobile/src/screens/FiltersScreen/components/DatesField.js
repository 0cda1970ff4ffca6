import { DayPicker } from '../../../components/calendar/DayPicker';
import { FieldFrame, useField } from '../../../components/form';
import { Button, Panel } from '../../../components/ui';
import { useClub } from '../../../hooks/useClub';
import { formatDay, formatSpan } from '../../../utils/days';

function describe(from, to) {
  if (!from) return 'Choose your first day, then your last.';
  return to
    ? formatSpan(from, to)
    : `The week from ${formatDay(from)}, or choose a last day.`;
}

export function DatesField() {
  const { today } = useClub();
  const first = useField('from');
  const last = useField('to');

  function set(from, to = '') {
    first.onChange(from);
    last.onChange(to);
  }

  const isEnding = (day) => first.value && !last.value && day >= first.value;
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
          onPick={(day) => (isEnding(day) ? set(first.value, day) : set(day))}
        />
        {first.value ? (
          <Button
            compact
            kind="link"
            label="Any dates"
            onPress={() => set('')}
          />
        ) : null}
      </Panel>
    </FieldFrame>
  );
}
