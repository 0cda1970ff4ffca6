// What the club holds about a member, as she downloads it.
import { camelCase } from 'es-toolkit/string';
import { raw, sql } from '../ground/database/database.js';

/** Secrets, what only serves an index, and what admins write for one another. */
const WITHHELD = [
  'passwordHash',
  'ticketHash',
  'tokenHash',
  'searchText',
  'words',
  'designerKey',
  'sizeKey',
  'colourKey',
  'mailbox',
  'rank',
  'suspendedBy',
  'suspensionNote',
];

const HER_RENTALS =
  '(SELECT id FROM rentals WHERE "borrowerId" = her.id OR "lenderId" = her.id)';
const HER_CONVERSATIONS =
  '(SELECT id FROM conversations WHERE "askerId" = her.id OR "hostId" = her.id)';

/** Which rows of each table are about member `her`. */
export const HER_ROWS = {
  users: 't.id = her.id',
  sessions: '"userId" = her.id',
  password_resets: '"userId" = her.id',
  waitlist_entries: '"memberId" = her.id OR t.email = her.email',
  enquiries: 't.email = her.email',
  invite_codes: `"createdBy" = her.id AND origin = 'personal'`,
  listings: '"lenderId" = her.id',
  days_off: '"lenderId" = her.id',
  media: '"ownerId" = her.id',
  saved_items: '"userId" = her.id',
  bag_lines: '"userId" = her.id',
  rentals: `t.id IN ${HER_RENTALS}`,
  fit_claims: `"rentalId" IN ${HER_RENTALS}`,
  credit_entries: '"userId" = her.id',
  payouts: '"userId" = her.id',
  conversations: `t.id IN ${HER_CONVERSATIONS}`,
  messages: `"conversationId" IN ${HER_CONVERSATIONS}`,
  stories: '"memberId" = her.id',
  reports: '"reporterId" = her.id',
  seen_lists: '"userId" = her.id',
};

/** The one more column of a row that is not hers to see. */
const NOT_HERS = {
  sessions: sql`'id'`,
  rentals: sql`CASE "lenderId" WHEN her.id THEN 'address' ELSE 'returnAddress' END`,
};

export async function dataOf(db, { id }) {
  const data = {};
  for (const [table, isHers] of Object.entries(HER_ROWS)) {
    const [{ rows }] = await db.rows`
      SELECT (
        SELECT coalesce(jsonb_agg(to_jsonb(t) - ${WITHHELD}::text[] - ${NOT_HERS[table] ?? sql`''`}), '[]')
        FROM ${raw(table)} t WHERE ${raw(isHers)}) AS rows
      FROM users her WHERE her.id = ${id}::uuid`;
    data[camelCase(table)] = rows;
  }
  const { users, ...records } = data;
  return { account: users[0], ...records };
}
