import { decideApplicants } from '../../api/queue';
import { Stage } from '../../generated/enums';
import { dropFromExport } from '../../stores/lastExport';
import { showToast } from '../../stores/overlays';
import { nameOrCount, namesOf, outcomeOf } from './outcomes';
import { HOLDING_A_CODE, idsOf, inStages } from './stages';

/** The title names one applicant, and only counts several. */
const naming = (consequence) => (entries) =>
  entries.length > 1 ? `${namesOf(entries)}. ${consequence}` : consequence;

function warnOfRejected(entries) {
  const rejected = inStages(entries, 'rejected');
  if (rejected.length === 0) return null;
  return `${namesOf(rejected)} ${rejected.length === 1 ? 'was' : 'were'} rejected before.`;
}

/** Each decision, the stages that it can change, and what she is asked first. */
const DECISIONS = [
  {
    verdict: 'delete',
    label: 'Delete',
    kind: 'danger',
    stages: Stage,
    warn: naming(
      'An application is erased for good, and its unused code stops working.',
    ),
  },
  {
    verdict: 'reject',
    label: 'Reject',
    kind: 'danger',
    stages: ['waiting', ...HOLDING_A_CODE, 'expired'],
    warn: naming(
      'Any unused code stops working. You can reopen a rejection later.',
    ),
  },
  { verdict: 'reopen', label: 'Reopen', stages: ['rejected'] },
  { verdict: 'untold', label: 'Mark not told', stages: ['told'] },
  { verdict: 'told', label: 'Mark told', kind: 'primary', stages: ['toTell'] },
  {
    verdict: 'approve',
    label: 'Approve',
    kind: 'primary',
    stages: ['waiting', 'expired', 'rejected'],
    warn: warnOfRejected,
  },
];

/** The decisions that would change any of `entries`, each with its `subjects`. */
export const decisionsFor = (entries) =>
  DECISIONS.flatMap(({ stages, warn, ...decision }) => {
    const subjects = inStages(entries, ...stages);
    if (subjects.length === 0) return [];
    const countedLabel = `${decision.label} ${subjects.length.toLocaleString()}`;
    const detail = warn?.(subjects);
    const question = detail && {
      title: `${decision.label} ${nameOrCount(subjects)}?`,
      detail,
      yes: countedLabel,
    };
    return { ...decision, subjects, countedLabel, question };
  });

/** Sends a decision, and says what it did. */
export async function decide(verdict, entries, undo) {
  const { items } = await decideApplicants(verdict, idsOf(entries));
  dropFromExport(items);
  showToast(...outcomeOf(verdict, items), undo);
}
