import { deleteAccount } from '../../../api/account';
import { FormSheetButton, PasswordField } from '../../../components/form';
import { Notice, Text } from '../../../components/ui';
import { AccountDeletionForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { forgetSession, useMe } from '../../../stores/session';

export function DeletionSection() {
  const money = useMoney();
  const { creditCents } = useMe();
  return (
    <FormSheetButton
      button={{ kind: 'danger', label: 'Delete account' }}
      title="Delete your account?"
      submitLabel="Delete for good"
      kind="danger"
      rules={AccountDeletionForm}
      submit={deleteAccount}
      done="Your account is deleted"
      onDone={forgetSession}
    >
      <Text tone="quiet">
        Your details, listings and messages are erased. This cannot be undone,
        and your rentals and payouts must have ended.
      </Text>
      {creditCents > 0 && (
        <Notice
          tone="caution"
          text={`You will lose ${money(creditCents)} in credits. Spend or cash them out first.`}
        />
      )}
      <PasswordField name="currentPassword" />
    </FormSheetButton>
  );
}
