import { listPiece } from './market.js';

/** Lists a piece for each value of `field`. Gives a search that answers with those values. */
export const closetsIn = (club) => async (field, values) => {
  const lender = await club.newMember();
  const valueOf = {};
  for (const value of values)
    valueOf[(await listPiece(lender, { title: 'Piece', [field]: value })).id] =
      value;
  return async (search) =>
    (await club.admin.readAll('/listings', { ...search, lenderId: lender.id }))
      .map(({ id }) => valueOf[id])
      .reverse();
};

/** Checks each `[value, pieces]` of one search parameter. */
export async function expectFinds(found, parameter, cases) {
  for (const [value, pieces] of cases)
    expect([value, await found({ [parameter]: value })]).toEqual([
      value,
      pieces,
    ]);
}
