import { ApiError } from '../../../api/client';
import { FormSheetButton, TextField } from '../../../components/form';
import { ticketIn } from '../../../utils/tickets';

const LINK_RULES = {
  link: { title: 'Private link', required: true, maxLength: 2000 },
};

async function readLink({ link }) {
  const ticket = ticketIn(link);
  if (ticket) return ticket;
  const message = 'Paste the whole link, with the part after #.';
  throw new ApiError({
    status: 422,
    data: { message, fields: { link: message } },
  });
}

export const PasteLink = ({
  label = 'Applied before? Open your private link',
  onLink,
}) => (
  <FormSheetButton
    button={{ compact: true, kind: 'link', label }}
    title="Your private link"
    submitLabel="Open"
    rules={LINK_RULES}
    submit={readLink}
    onDone={(ticket) => onLink(ticket)}
  >
    <TextField
      name="link"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
    />
  </FormSheetButton>
);
