import { counted, fewNamed } from '../../utils/wording';
import { inStages } from './stages';

const DONE = {
  approve: (who) => `Approved ${who}.`,
  renew: (who) => `Made a new code for ${who}.`,
  reject: (who) => `Rejected ${who}.`,
  reopen: (who) => `Moved ${who} back to Waiting.`,
  told: (who) => `Marked ${who} as told.`,
  untold: (who) => `Moved ${who} back to To tell.`,
  delete: (who) => `Deleted ${who}.`,
};

export const nameOrCount = (entries) =>
  entries.length === 1 ? entries[0].name : counted(entries.length, 'applicant');

export const namesOf = (entries) => fewNamed(entries.map(({ name }) => name));

const sentence = (entries, word) =>
  entries.length > 0 && word(nameOrCount(entries), entries.length === 1);

/** The `[text, tone]` of what a decision really did. */
export function outcomeOf(verdict, entries) {
  const isChanged = ({ stage, previousStage }) =>
    verdict === 'delete' || (stage !== previousStage && stage !== 'joined');
  const isRenewed = ({ previousStage }) =>
    verdict === 'approve' && previousStage === 'expired';
  const changed = entries.filter(isChanged);
  const spared = entries.filter((entry) => !isChanged(entry));
  const sentences = [
    sentence(
      changed.filter((entry) => !isRenewed(entry)),
      DONE[verdict],
    ),
    sentence(changed.filter(isRenewed), DONE.renew),
    verdict === 'approve' &&
      sentence(
        changed,
        (_, isOne) =>
          `${isOne ? 'Her code is' : 'The codes are'} under To tell.`,
      ),
    sentence(
      inStages(spared, 'joined'),
      (who, isOne) => `${who} ${isOne ? 'has' : 'have'} already joined.`,
    ),
    sentence(
      spared.filter(({ stage }) => stage !== 'joined'),
      (who) => `Nothing changed for ${who}.`,
    ),
  ];
  return [
    sentences.filter(Boolean).join(' ') || 'Nothing was left to change.',
    spared.length > 0 ? 'caution' : 'good',
  ];
}
