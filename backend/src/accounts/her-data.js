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

// Her id goes in as a value. Given a join instead, the planner expects the busiest members' share of rows.
const namesHer =
  (...columns) =>
  ({ id }) =>
    sql`${id}::uuid IN (${raw(columns.map((name) => `"${name}"`).join())})`;

const isHerRental = namesHer('borrowerId', 'lenderId');
const isHerConversation = namesHer('askerId', 'hostId');

/** Which rows of each table are about a member. */
export const HER_ROWS = {
  users: namesHer('id'),
  sessions: namesHer('userId'),
  password_resets: namesHer('userId'),
  waitlist_entries: ({ id, email }) =>
    sql`"memberId" = ${id}::uuid OR email = ${email}`,
  enquiries: ({ email }) => sql`email = ${email}`,
  invite_codes: ({ id }) =>
    sql`"createdBy" = ${id}::uuid AND origin = 'personal'`,
  listings: namesHer('lenderId'),
  days_off: namesHer('lenderId'),
  media: namesHer('ownerId'),
  saved_items: namesHer('userId'),
  bag_lines: namesHer('userId'),
  rentals: isHerRental,
  fit_claims: (her) =>
    sql`"rentalId" IN (SELECT id FROM rentals WHERE ${isHerRental(her)})`,
  credit_entries: namesHer('userId'),
  payouts: namesHer('userId'),
  conversations: isHerConversation,
  messages: (her) =>
    sql`"conversationId" IN (SELECT id FROM conversations WHERE ${isHerConversation(her)})`,
  stories: namesHer('memberId'),
  reports: namesHer('reporterId'),
  seen_lists: namesHer('userId'),
};

/** The one more column of a row that is not hers to see. */
const NOT_HERS = {
  sessions: () => sql`'id'`,
  rentals: ({ id }) =>
    sql`CASE "lenderId" WHEN ${id}::uuid THEN 'address' ELSE 'returnAddress' END`,
};

export async function dataOf(db, her) {
  const data = {};
  for (const [table, isHers] of Object.entries(HER_ROWS)) {
    const [{ rows }] = await db.rows`
      SELECT coalesce(jsonb_agg(to_jsonb(t) - ${WITHHELD}::text[] - ${NOT_HERS[table]?.(her) ?? sql`''`}), '[]') AS rows
      FROM ${raw(table)} t WHERE ${isHers(her)}`;
    data[camelCase(table)] = rows;
  }
  const { users, ...records } = data;
  return { account: users[0], ...records };
}
