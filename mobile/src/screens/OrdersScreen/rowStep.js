import { DAY_AND_MONTH, formatDay } from '../../utils/days';
import { hasLapsed } from '../../utils/rentalWording';
import { dateAndTime } from '../../utils/wording';

/** Each step as she reads it when it is hers, and when she waits for it. */
function phrasesFor({ delivery, dueAt, next }) {
  const isLocal = delivery === 'local';
  const by = `by ${formatDay(next.day, DAY_AND_MONTH)}`;
  // A request lapses part-way through a day.
  const byTheHour = `by ${dateAndTime(dueAt)}`;
  return {
    accept: [`Answer ${byTheHour}`, `The lender answers ${byTheHour}`],
    ship: isLocal
      ? [`Hand it over ${by}`, `Handover ${by}`]
      : [`Ship it to arrive ${by}`, `The lender ships it to arrive ${by}`],
    receive: isLocal
      ? ['Mark it received', 'She has yet to mark it received']
      : [`Due ${by}. Mark it received when it comes`, `Due to reach her ${by}`],
    return: [`${isLocal ? 'Hand' : 'Send'} it back ${by}`, `Due back ${by}`],
    decide: [null, `The club decides ${by}`],
    confirm: [`Confirm its return ${by}`, `Completes ${by}`],
  };
}

/** The line under a rental in her orders: `{ text, isHers }`, or nothing. */
export function rowStepOf(rental, role) {
  if (hasLapsed(rental)) {
    return role === 'lender'
      ? { text: 'You did not answer in time' }
      : { text: 'Not answered in time. You can ask again' };
  }
  if (!rental.next) return null;
  const { step, by } = rental.next;
  // Unlike a claim, a problem has no day by which it is decided.
  if (step === 'decide' && rental.status !== 'claimed')
    return { text: 'Waiting for the club' };
  const [hers, awaited] = phrasesFor(rental)[step];
  const isHers = by === role;
  return { text: isHers ? hers : awaited, isHers };
}
