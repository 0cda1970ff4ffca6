import { useClub } from '../support/club.js';
import { atOnce } from '../support/visitor.js';

const club = useClub();
const store = (tx, name) => tx.secret.create({ data: { name, value: '' } });
const stored = async (startsWith) =>
  (await club.db.secret.findMany({ where: { name: { startsWith } } }))
    .map(({ name }) => name)
    .sort();

test('models and SQL share their own transaction, among many at once', async () => {
  await atOnce(40, (n) =>
    club.db
      .atomically(async (tx) => {
        await store(tx, `many ${n}`);
        const seen =
          await tx.rows`UPDATE secrets SET name = name || '!' WHERE name = ${`many ${n}`} RETURNING name`;
        if (seen.length === 1 && n >= 3) throw new Error('Undone');
      })
      .catch((error) => expect(error.message).toBe('Undone')),
  );
  expect(await stored('many')).toEqual(['many 0!', 'many 1!', 'many 2!']);
});

test('a hidden failure is not taken for a commit', async () => {
  await expect(
    club.db.atomically(async (tx) => {
      await store(tx, 'twice');
      await store(tx, 'twice').catch(() => 'hidden');
    }),
  ).rejects.toThrow('rolled back');
  expect(await stored('twice')).toEqual([]);
});

test('a transaction that has ended runs nothing more', async () => {
  const tx = await club.db.atomically((open) => open);
  await expect(tx.rows`SELECT 1`).rejects.toThrow('ended');
  await expect(store(tx, 'late')).rejects.toThrow('ended');
});
