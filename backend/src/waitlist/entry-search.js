// Which entries an admin means by a stage and what she typed or pasted.
import { uniq } from 'es-toolkit/array';
import { cleanEmail } from '../ground/contract/text.js';
import { bareCode } from '../invites/invite-code.js';
import { matchingPeople } from '../members/people-search.js';
import { HOLDING_A_CODE, STAGES_OF } from './stages.js';

/** "Stylists in London" also means one who wrote "London stylist". */
const LINKING_WORDS = / (in|at|from|and)(?= )/gi;

export const emailsIn = (text) =>
  uniq(
    cleanEmail(text ?? '')
      .split(/[\s,;:<>()[\]|"]+/)
      .filter(
        (word) => word.length <= 254 && /^[^@/]+@[^@.]+\.[^@]+$/.test(word),
      )
      .map((word) => word.replace(/^'|['.]$/g, '')),
  );

async function matchingText(db, q) {
  if (!q) return [];
  const emails = emailsIn(q);
  // One address alone may be half typed.
  if (emails.length > 0 && emails[0] !== q.toLowerCase())
    return [{ email: { in: emails } }];
  const invite = await db.inviteCode.findUnique({
    where: { code: bareCode(q.split('/invite/').at(-1)) },
  });
  return invite
    ? [{ inviteId: invite.id }]
    : matchingPeople(q.replace(LINKING_WORDS, ''));
}

export async function entriesMatching(db, { stage, status, sort, q }) {
  const stages = stage ? [stage] : STAGES_OF[status ?? 'waiting'];
  return {
    AND: [
      stage === 'all' ? {} : { stage: { in: stages } },
      sort === 'expiry' ? { stage: { in: HOLDING_A_CODE } } : {},
      ...(await matchingText(db, q)),
    ],
  };
}
