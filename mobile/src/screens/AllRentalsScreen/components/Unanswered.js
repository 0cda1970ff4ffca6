import { SendButtons } from '../../../components/invites/SendButtons';
import { Notice } from '../../../components/ui';
import { reminderLetter } from '../../../utils/rentalWording';
import { dateAndTime } from '../../../utils/wording';

export const Unanswered = ({ rental }) => (
  <Notice
    tone="caution"
    text={`${rental.lender.displayName} has not answered, and this request lapses on ${dateAndTime(rental.dueAt)}. Remind her at ${rental.lenderEmail}.`}
  >
    <SendButtons letter={reminderLetter(rental)} />
  </Notice>
);
