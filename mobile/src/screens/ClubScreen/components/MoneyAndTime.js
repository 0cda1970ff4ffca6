import { changeClub } from '../../../api/club';
import { Form, SubmitButton, TextField } from '../../../components/form';
import { Heading, Notice, Panel } from '../../../components/ui';
import { ClubForm } from '../../../generated/forms';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerForm } from '../../../hooks/useServerForm';
import { proposedFor } from '../../../utils/clubChoices';

const RULES = {
  currency: { ...ClubForm.currency, required: true },
  timeZone: { ...ClubForm.timeZone, required: true },
};

const setAtStart = (setting, value) =>
  value
    ? ` The server asks for ${value} at each start, so have ${setting} removed before you change it.`
    : '';

export function MoneyAndTime({ club }) {
  const isConfirmed = Boolean(club.confirmedAt);
  const form = useServerForm({
    rules: RULES,
    defaults: proposedFor(club),
    sendsChangesOnly: isConfirmed,
    submit: changeClub,
    done: 'Currency and time zone saved',
    onDone: ({ currency, timeZone }) =>
      form.reset({ currency, timeZone }, { keepDirtyValues: false }),
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Panel>
      <Heading>Money and time</Heading>
      <Form form={form} label="Money and time">
        {!isConfirmed && (
          <Notice
            text={`Until you confirm these, the club uses ${club.currency} and ${club.timeZone}.`}
          />
        )}
        <TextField
          name="currency"
          readOnly={club.isCurrencyFixed}
          autoCapitalize="characters"
          autoCorrect={false}
          hint={
            club.isCurrencyFixed
              ? 'Pieces are priced in it, so it can no longer change.'
              : `A code such as GBP or EUR. The first price fixes it for good.${setAtStart('CLUB_CURRENCY', club.givenCurrency)}`
          }
        />
        <TextField
          name="timeZone"
          autoCapitalize="none"
          autoCorrect={false}
          hint={`Such as Europe/London. A rental's days end at midnight there.${setAtStart('CLUB_TIME_ZONE', club.givenTimeZone)}`}
        />
        <SubmitButton label={isConfirmed ? 'Save' : 'Confirm'} />
      </Form>
    </Panel>
  );
}
