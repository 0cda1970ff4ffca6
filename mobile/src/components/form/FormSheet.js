import { useState } from 'react';
import { useServerForm } from '../../hooks/useServerForm';
import { Button, Sheet } from '../ui';
import { Form, SubmitButton } from './Form';

/** A short form in a sheet, which closes once it is sent. Other props are `useServerForm`'s. */
export function FormSheet({
  title,
  submitLabel,
  kind,
  onClose,
  onDone,
  children,
  ...formOptions
}) {
  const form = useServerForm({
    ...formOptions,
    onDone(...outcome) {
      onClose();
      onDone?.(...outcome);
    },
  });
  return (
    <Sheet title={title} onClose={onClose} holdsTyping={form.formState.isDirty}>
      <Form form={form} label={title}>
        {children}
        <SubmitButton label={submitLabel} kind={kind} />
      </Form>
    </Sheet>
  );
}

/** A button that opens a `FormSheet`. */
export function FormSheetButton({ button, ...sheet }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button writes {...button} onPress={() => setOpen(true)} />
      {isOpen && <FormSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
