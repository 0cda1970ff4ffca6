import { createClubCodes } from '../../api/invites';
import { InviteBatchForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { FormSheetButton, TextField } from '../form';

/** Makes codes for the club, under `label` unless a field among its children asks for one. */
export const NewCodesButton = ({ label, children, ...sheet }) => (
  <FormSheetButton
    submitLabel="Create"
    rules={InviteBatchForm}
    defaults={{ count: 1, label }}
    submit={createClubCodes}
    {...sheet}
  >
    {children}
    <TextField
      name="count"
      inputMode="numeric"
      autoFocus={!children}
      selectTextOnFocus
      hint={`Up to ${InviteBatchForm.count.maximum}. Their ${TERMS.codeDays} days start now.`}
    />
  </FormSheetButton>
);
