import { Notice } from '../../../components/ui';
import { DAY_MS } from '../../../utils/days';
import { longDate, timeOfDay } from '../../../utils/wording';

const isRecent = (at) => Date.now() - new Date(at) < 2 * DAY_MS;

export function LastBackup({ at }) {
  const fact = at
    ? `The last backup was made on ${longDate(at)} at ${timeOfDay(at)}.`
    : 'No backup is on record.';
  return at && isRecent(at) ? (
    <Notice tone="good" text={fact} />
  ) : (
    <Notice
      tone="caution"
      text={`${fact} Ask whoever runs the server to make one each night.`}
    />
  );
}
