import { correctApplicant } from '../../../api/queue';
import { FormSheet, TextField } from '../../../components/form';
import { ApplicationForm } from '../../../generated/forms';
import { dropFromExport } from '../../../stores/lastExport';
import { showToast } from '../../../stores/overlays';
import { holdsCode } from '../stages';

export function CorrectionSheet({ entry, onClose }) {
  async function save(changes) {
    const saved = await correctApplicant(entry.id, changes);
    if (holdsCode(saved) && saved.code !== entry.code) {
      dropFromExport([saved]);
      showToast(`Saved. ${saved.name} has a new code, under To tell.`);
    } else showToast(`Saved the details of ${saved.name}.`);
  }

  return (
    <FormSheet
      title="Correct her details"
      submitLabel="Save"
      rules={ApplicationForm}
      defaults={{ ...entry, handle: entry.profileUrl ?? entry.handle }}
      sendsChangesOnly
      submit={save}
      onClose={onClose}
    >
      <TextField name="name" autoComplete="off" autoCapitalize="words" />
      <TextField
        name="email"
        autoComplete="off"
        hint={
          holdsCode(entry)
            ? 'Changing it ends her code, and makes a new one to send.'
            : undefined
        }
      />
      <TextField name="handle" autoCapitalize="none" autoCorrect={false} />
      <TextField name="about" label="Her line" multiline />
    </FormSheet>
  );
}
