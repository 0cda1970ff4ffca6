import { useNavigation } from '@react-navigation/native';
import { takeStep } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { ActionButton, Button } from '../../../components/ui';
import { TrackingForm } from '../../../generated/forms';
import { TERMS } from '../../../generated/terms';

const TRACKING_RULES = {
  tracking: { ...TrackingForm.tracking, required: true },
};

// How each step looks. Which steps are open is the server's to say.
const LOOKS = {
  accept: { label: 'Accept' },
  decline: {
    label: 'Decline',
    kind: 'danger',
    question: {
      title: 'Decline this request?',
      detail: 'She will not be charged.',
      yes: 'Decline request',
      isDestructive: true,
    },
  },
  cancel: {
    label: 'Cancel rental',
    kind: 'danger',
    question: {
      title: 'Cancel this rental?',
      detail: 'The borrower gets everything back, the fee included.',
      yes: 'Yes, cancel it',
      isDestructive: true,
    },
  },
  ship: {
    label: 'Mark shipped',
    handoverLabel: 'Mark handed over',
    needsTracking: true,
  },
  receive: {
    label: 'Mark received',
    question: {
      title: 'Do you have the piece?',
      detail: `Your ${TERMS.claimHours}-hour fit guarantee starts now.`,
      yes: 'Yes, I have it',
    },
  },
  return: { label: 'Mark returned', needsTracking: true },
  claim: { label: 'Claim fit guarantee', kind: 'secondary' },
  confirm: {
    label: 'Confirm return',
    question: {
      title: 'Is the piece back with you?',
      detail: 'This completes the rental and adds your credits.',
      yes: 'Yes, it is back',
    },
  },
};

export function StepButton({ rental: { id, delivery }, step }) {
  const navigation = useNavigation();
  const { needsTracking, handoverLabel, ...look } = LOOKS[step];
  if (step === 'claim')
    return (
      <Button
        writes
        {...look}
        onPress={() => navigation.navigate('FitClaim', { id })}
      />
    );
  if (!needsTracking || delivery === 'local') {
    return (
      <ActionButton
        {...look}
        label={handoverLabel ?? look.label}
        write={() => takeStep(id, step)}
      />
    );
  }
  return (
    <FormSheetButton
      button={look}
      title={look.label}
      submitLabel="Save tracking"
      rules={TRACKING_RULES}
      submit={(form) => takeStep(id, step, form)}
    >
      <TextField
        name="tracking"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheetButton>
  );
}
