import { useState } from 'react';
import { useUnloadGuard } from '../../device/useUnloadGuard';
import { DISCARD } from '../../hooks/useLeaveGuard';
import { useServerForm } from '../../hooks/useServerForm';
import { Answers } from '../layout/Question';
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
  const { isDirty } = form.formState;
  const [isAsking, setAsking] = useState(false);
  useUnloadGuard(isDirty);

  return (
    <Sheet
      title={isAsking ? DISCARD.title : title}
      onClose={isDirty ? () => setAsking(!isAsking) : onClose}
      holdsTyping={isDirty}
    >
      {isAsking ? (
        <Answers
          {...DISCARD}
          reply={(discards) => (discards ? onClose() : setAsking(false))}
        />
      ) : (
        <Form form={form} label={title}>
          {children}
          <SubmitButton label={submitLabel} kind={kind} />
        </Form>
      )}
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
