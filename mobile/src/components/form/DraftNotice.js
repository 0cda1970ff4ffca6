import { Notice } from '../ui';

/** Says what a `useEditorForm` has brought back. */
export function DraftNotice({ form: { draft, rules, formState } }) {
  const { isDirty, isSubmitted } = formState;
  if (draft.merged.length > 0 && !isSubmitted) {
    const lists = draft.merged.map((name) => rules[name].title).join(' and ');
    return (
      <Notice
        tone="caution"
        text={`${lists} changed elsewhere while you were editing. Both changes are below. Check them, then save.`}
      />
    );
  }
  return isDirty && Object.keys(draft.changes).length > 0 ? (
    <Notice text="What you had entered is back. It is not saved yet." />
  ) : null;
}
