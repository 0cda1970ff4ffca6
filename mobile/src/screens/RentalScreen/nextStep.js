// What a rental asks of her now, and by when.
import { formatDay } from '../../utils/days';
import { hasLapsed } from '../../utils/rentalWording';
import { dateAndTime } from '../../utils/wording';

const WHY_IT_ENDED = {
  lender: 'The lender said no.',
  borrower: 'The borrower cancelled it.',
  booking: 'The piece was booked by someone else for those dates.',
  payment: 'The payment did not go through.',
  club: 'The club withdrew this request.',
  timeout: 'It was not sent by its end date.',
};

const LAPSED = {
  lender:
    'This request lapsed, as you did not answer in time. She pays nothing, and can ask again.',
  borrower:
    'This request lapsed, as the lender did not answer in time. You pay nothing.',
  admin: 'This request lapsed, as the lender did not answer in time.',
};

function whyItEnded({ status, endedBy }) {
  if (endedBy === 'lender' && status === 'cancelled')
    return 'The lender cancelled it.';
  return WHY_IT_ENDED[endedBy] ?? '';
}

function sentencesFor(rental) {
  if (hasLapsed(rental)) return LAPSED;
  const { delivery, dueAt, sendFrom, actions, unconfirmed } = rental;
  const [start, end] = [formatDay(rental.startDate), formatDay(rental.endDate)];
  const due = dueAt && dateAndTime(dueAt);
  const isLocal = delivery === 'local';
  const sendBack = isLocal ? 'Hand it back' : 'Send it back';
  const guarantee = actions.includes('claim')
    ? ` Your fit guarantee runs until ${dateAndTime(rental.claimBy)}.`
    : '';
  const mayConfirm = actions.includes('confirm');
  const isTooEarly =
    !actions.includes('ship') && !rental.isPieceAway && !rental.isBookedEarlier;
  const wasRejected = rental.claim?.status === 'rejected';
  const ifLost = (advice) =>
    isLocal ? '' : ` If the parcel has not come by ${start}, ${advice}.`;
  const approval = `Unless an admin rejects it, the claim is approved on ${due}.`;
  const refunded = `${whyItEnded(rental)} The borrower pays nothing.`.trim();
  const overdue = rental.isOverdue && {
    lender: `It was due back on ${end}. ${mayConfirm ? 'Confirm once you have it' : 'Message her'}, or report a problem.`,
    borrower: `It was due back on ${end}. Mark it returned once it is on its way or, if it never came, report a problem.${guarantee}`,
    admin: `It was due back on ${end}.`,
  };
  return (
    overdue ||
    {
      requested: {
        lender: `Without an answer by ${due}, it lapses.`,
        borrower: `The lender has until ${due} to answer. You pay only if she accepts.`,
      },
      accepted: {
        lender: `${isLocal ? 'Hand it over by' : 'Ship it to arrive by'} ${start}${isTooEarly ? `, but not before ${formatDay(sendFrom)}` : ''}. If it is unsent after ${end}, she is refunded.`,
        borrower: isLocal
          ? `Message the lender to arrange the handover by ${start}.`
          : `The lender will ship it to arrive by ${start}.`,
      },
      shipped: {
        lender: `It is due back on ${end}.${ifLost('ask the carrier, and report a problem')}`,
        borrower: `Mark it received when you have it. It is due back on ${end}.${ifLost('report a problem below, and the club will look into it')}`,
      },
      received: wasRejected
        ? {
            lender: `Her claim was rejected, and she must still return it by ${end}.`,
            borrower: `Your claim was rejected, and you must still return it. ${sendBack} by ${end}.`,
          }
        : {
            lender: `It is due back on ${end}.`,
            borrower: `${sendBack} by ${end}.${guarantee}`,
          },
      claimed: {
        lender: `${approval}${actions.includes('problem') ? ' If you disagree, or nothing comes back, answer it before then.' : ''}`,
        anyone: approval,
      },
      returned: {
        lender: `${mayConfirm ? 'Confirm once you have it. ' : ''}It completes by itself on ${due}.`,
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
  // A claim keeps its deadline through the lender's answer.
  if (rental.hasProblem && !rental.dueAt) {
    const isUnsent = rental.status === 'accepted';
    return {
      tone: 'caution',
      text: `A problem is with the club. ${isUnsent ? 'The piece cannot be sent, and deadlines are stopped,' : 'Deadlines are stopped'} until an admin settles it.`,
    };
  }
  const sentences = sentencesFor(rental);
  const text = sentences[rental.role] ?? sentences.anyone;
  return text && { text, tone: rental.isOverdue ? 'bad' : 'accent' };
}

const UNTIL_IT_IS_BACK = {
  requested: {
    lender: 'You can accept once it is back.',
    borrower: 'The lender can accept only once it is back.',
  },
  accepted: {
    lender: 'You can send it once it is back.',
    borrower:
      'It may reach you late. You can wait, or cancel for a full refund.',
  },
};

/** Says so when a rental is held up because another member has its piece, or comes first. */
export function whereThePieceIs(rental) {
  const { status, role, isPieceAway, isPieceOverdue, isBookedEarlier } = rental;
  const advice = UNTIL_IT_IS_BACK[status];
  if (!advice) return null;
  if (isPieceOverdue)
    return `This piece is overdue from another member. ${advice[role] ?? ''}`.trim();
  if (role !== 'lender' || status !== 'accepted') return null;
  if (isPieceAway) return `Another member has this piece. ${advice.lender}`;
  return isBookedEarlier
    ? `Another member has booked this piece first. ${advice.lender}`
    : null;
}
