import { useQueryClient } from '@tanstack/react-query';
import { withListsBefore } from '../utils/drafts';
import { useKeptDraft } from './useKeptDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useServerForm } from './useServerForm';

const isBeingEdited = ({ queryKey }) => queryKey.includes('editing');

/**
 * A `useServerForm` that loses nothing: a reload keeps it under `name`, leaving
 * asks unless by its `leave`, and a list never overwrites another device's unseen.
 */
export function useEditorForm(name, { submit, ...options }) {
  const queryClient = useQueryClient();

  async function submitChanges(changes, intent) {
    try {
      return await submit(withListsBefore(changes, form.saved), intent);
    } catch (error) {
      const isList = (field) => form.rules[field]?.maxItems;
      // `EditorScreen` then starts afresh, and her draft joins what is saved now.
      if (error.status === 409 && Object.keys(error.fields).some(isList))
        await queryClient.refetchQueries({ predicate: isBeingEdited });
      throw error;
    }
  }

  const form = useServerForm({
    ...options,
    submit: options.sendsChangesOnly ? submitChanges : submit,
  });
  const draft = useKeptDraft(name, form);
  const leave = useLeaveGuard(form.formState.isDirty);
  return { ...form, draft, leave };
}
