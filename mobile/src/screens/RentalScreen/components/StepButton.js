import { useIsMutating } from '@tanstack/react-query';
import { takeStep } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { ActionButton, Button, Notice } from '../../../components/ui';
import {
  ProblemForm,
  ShipmentForm,
  TrackingForm,
} from '../../../generated/forms';
import { TERMS } from '../../../generated/terms';
import { counted } from '../../../utils/wording';

const required = (rule) => ({ ...rule, required: true });

const ENDS_THE_GUARANTEE =
  'This ends your fit guarantee. If it does not fit, claim the guarantee instead.';

const question = (title, detail, yes) => ({ title, detail, yes });

const Tracking = () => (
  <TextField
    name="tracking"
    autoFocus
    autoCapitalize="characters"
    autoCorrect={false}
  />
);

/** During a claim, the lender's `problem` step is her answer to it. */
export const answersClaim = ({ status, role }) =>
  status === 'claimed' && role === 'lender';

// How each step looks. Which steps are open is the server's to say.
const LOOKS = {
  accept: ({ rivalCount, isPieceOverdue }) => ({
    label: 'Accept',
    disabled: isPieceOverdue,
    question:
      rivalCount > 0 &&
      question(
        'Accept this request?',
        `It declines ${counted(rivalCount, 'other request')} for the same dates.`,
        'Accept this one',
      ),
  }),
  decline: () => ({
    label: 'Decline',
    kind: 'danger',
    question: question(
      'Decline this request?',
      'She will not be charged.',
      'Decline request',
    ),
  }),
  cancel: () => ({
    label: 'Cancel rental',
    kind: 'danger',
    question: question(
      'Cancel this rental?',
      'The borrower gets everything back, the fee included.',
      'Yes, cancel it',
    ),
  }),
  ship: ({ delivery }) =>
    delivery === 'local'
      ? {
          label: 'Mark handed over',
          question: question(
            'Does she have the piece?',
            'After this, the rental cannot be cancelled.',
            'Yes, she has it',
          ),
        }
      : {
          label: 'Mark shipped',
          submitLabel: 'Save tracking',
          rules: {
            tracking: required(ShipmentForm.tracking),
            returnAddress: required(ShipmentForm.returnAddress),
          },
          fields: (
            <>
              <Tracking />
              <TextField
                name="returnAddress"
                multiline
                autoComplete="street-address"
                hint="Where she sends it back to."
              />
            </>
          ),
        },
  receive: () => ({
    label: 'Mark received',
    question: question(
      'Do you have the piece?',
      `Your ${TERMS.claimHours}-hour fit guarantee starts now.`,
      'Yes, I have it',
    ),
  }),
  return({ delivery, actions }) {
    const isGuaranteed = actions.includes('claim');
    const look = {
      label: 'Mark returned',
      kind: isGuaranteed ? 'secondary' : 'primary',
    };
    if (delivery === 'local') {
      const detail = isGuaranteed
        ? ENDS_THE_GUARANTEE
        : 'The lender will be asked to confirm.';
      return {
        ...look,
        question: question(
          'Have you handed it back?',
          detail,
          'Yes, she has it',
        ),
      };
    }
    return {
      ...look,
      submitLabel: 'Save tracking',
      rules: { tracking: required(TrackingForm.tracking) },
      fields: (
        <>
          {isGuaranteed && <Notice tone="caution" text={ENDS_THE_GUARANTEE} />}
          <Tracking />
        </>
      ),
    };
  },
  confirm: ({ status }) => ({
    label: 'Confirm return',
    question: question(
      'Is the piece back with you?',
      status === 'shipped'
        ? 'She never marked it received, so your credits follow in five days.'
        : 'This completes the rental and adds your credits.',
      'Yes, it is back',
    ),
  }),
  problem({ status, role }) {
    const isClaimed = status === 'claimed';
    const isAnswer = answersClaim({ status, role });
    return {
      label: isAnswer ? 'Answer the claim' : 'Report a problem',
      kind: isAnswer ? 'secondary' : 'link',
      submitLabel: 'Send to the club',
      rules: isAnswer
        ? { note: { ...ProblemForm.note, title: 'Your answer' } }
        : ProblemForm,
      fields: (
        <TextField
          name="note"
          multiline
          autoFocus
          hint={`She and the admins will see it. ${isClaimed ? "The claim's deadline still runs." : 'Deadlines stop until an admin settles it.'}`}
        />
      ),
    };
  },
};

export function StepButton({ rental, step }) {
  // While one step is on its way, no other can be pressed.
  const disabled = useIsMutating() > 0;
  const { id } = rental;
  if (step === 'claim') {
    return (
      <Button
        writes
        kind="secondary"
        label="Claim fit guarantee"
        disabled={disabled}
        to={['FitClaim', { id }]}
      />
    );
  }
  const { fields, rules, submitLabel, ...look } = LOOKS[step](rental);
  if (!fields)
    return (
      <ActionButton
        {...look}
        disabled={disabled || look.disabled}
        write={() => takeStep(id, step)}
      />
    );
  return (
    <FormSheetButton
      button={{ ...look, disabled }}
      title={look.label}
      submitLabel={submitLabel}
      rules={rules}
      submit={(form) => takeStep(id, step, form)}
    >
      {fields}
    </FormSheetButton>
  );
}
