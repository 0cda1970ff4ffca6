// What a rental asks of her now, and by when.
import { formatDay } from '../../utils/days';
import { dateAndTime } from '../../utils/wording';

const WHY_IT_ENDED = {
  lender: 'The lender said no.',
  borrower: 'The borrower cancelled it.',
  booking: 'The piece was booked by someone else for those dates.',
  payment: 'The payment did not go through.',
  club: 'The club withdrew this request.',
};

function whyItEnded({ status, endedBy }) {
  if (endedBy === 'timeout') {
    return status === 'declined'
      ? 'The lender did not answer in time.'
      : 'It was not sent by its end date.';
  }
  if (endedBy === 'lender' && status === 'cancelled')
    return 'The lender cancelled it.';
  return WHY_IT_ENDED[endedBy] ?? '';
}

function sentencesFor(rental) {
  const { delivery, dueAt, sendFrom, actions, unconfirmed } = rental;
  const [start, end] = [formatDay(rental.startDate), formatDay(rental.endDate)];
  const due = dueAt && dateAndTime(dueAt);
  const isLocal = delivery === 'local';
  const sendBack = isLocal ? 'Hand it back' : 'Send it back';
  const guarantee = actions.includes('claim')
    ? ` Your fit guarantee runs until ${dateAndTime(rental.claimBy)}.`
    : '';
  const refunded = `${whyItEnded(rental)} The borrower pays nothing.`.trim();
  const overdue = rental.isOverdue && {
    lender: `It was due back on ${end}. Confirm once you have it, or report a problem.`,
    borrower: `It was due back on ${end}. Mark it returned once it is on its way or, if it never came, report a problem.${guarantee}`,
    admin: `It was due back on ${end}.`,
  };
  return (
    overdue ||
    {
      requested: {
        lender: `Without an answer by ${due}, it is declined.`,
        borrower: `The lender has until ${due} to answer. You pay only if she accepts.`,
      },
      accepted: {
        lender: `${isLocal ? 'Hand it over by' : 'Ship it to arrive by'} ${start}${actions.includes('ship') ? '' : `, but not before ${formatDay(sendFrom)}`}. If it is unsent after ${end}, she is refunded.`,
        borrower: isLocal
          ? `Message the lender to arrange the handover by ${start}.`
          : `The lender will ship it to arrive by ${start}.`,
      },
      shipped: {
        lender: `It is due back on ${end}.`,
        borrower: `Mark it received when you have it. It is due back on ${end}.`,
      },
      received: {
        lender: `It is due back on ${end}.`,
        borrower: `${sendBack} by ${end}.${guarantee}`,
      },
      claimed: {
        anyone: `Unless an admin rejects it, the claim is approved on ${due}.`,
      },
      returned: {
        lender: `${unconfirmed ? '' : 'Confirm once you have it. '}It completes by itself on ${due}.`,
        borrower: unconfirmed
          ? `The lender says that it is back. If it never reached you, report a problem before ${due}.`
          : `Nothing more to do. It completes by ${due}.`,
      },
      completed: { anyone: 'This rental is complete.' },
      declined: { anyone: refunded },
      cancelled: { anyone: refunded },
      refunded: { anyone: 'The borrower has been refunded in full.' },
    }[rental.status]
  );
}

/** `{ text, tone }`, or nothing for an admin who is only looking. */
export function nextStepOf(rental) {
  if (rental.hasProblem) {
    return {
      tone: 'caution',
      text: 'A problem is with the club. Deadlines are stopped until an admin settles it.',
    };
  }
  const sentences = sentencesFor(rental);
  const text = sentences[rental.role] ?? sentences.anyone;
  return text && { text, tone: rental.isOverdue ? 'bad' : 'accent' };
}
