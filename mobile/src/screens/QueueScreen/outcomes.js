import { counted } from '../../utils/wording';

const DONE = {
  approve: (who) => `Approved ${who}. The codes are under To tell.`,
  reject: (who) => `Rejected ${who}.`,
  told: (who) => `Marked ${who} as told.`,
  untold: (who) => `Moved ${who} back to To tell.`,
  delete: (who) => `Deleted ${who}.`,
};

const LANDS_IN = {
  approve: ['toTell', 'told'],
  reject: ['rejected'],
  told: ['told'],
  untold: ['toTell'],
};

/** The `[text, tone]` of what a decision really did. */
export function outcomeOf(verdict, entries) {
  const changed = entries.filter(
    ({ stage }) => LANDS_IN[verdict]?.includes(stage) ?? true,
  );
  const spared = entries.filter((entry) => !changed.includes(entry));
  const joined = spared.filter(({ stage }) => stage === 'joined');
  const who = (some) =>
    some.length === 1 ? some[0].name : counted(some.length, 'applicant');
  const sentences = [
    changed.length > 0 && DONE[verdict](who(changed)),
    joined.length > 0 &&
      `${who(joined)} ${joined.length === 1 ? 'has' : 'have'} already joined, so nothing changed there.`,
    spared.length > joined.length &&
      'Those with no working code stay as they were.',
  ];
  return [
    sentences.filter(Boolean).join(' ') || 'Nothing was left to change.',
    spared.length > 0 ? 'caution' : 'good',
  ];
}
