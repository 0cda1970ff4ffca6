import { SelectionForm } from '../generated/forms';
import { http, inBatches, source } from './client';

const MOST_EXPORTED_IDS = 2000;
const LINE_FEED = 10;

/** A search is posted, as a pasted list of emails would not fit in an address. */
export const queue = (filters) => ({
  ...source('/admin/waitlist', filters),
  ...(filters.q && {
    queryFn: ({ pageParam: cursor }) =>
      http.post('/admin/waitlist/search', { ...filters, cursor }),
  }),
});

export const readMatches = ({ stage, q }) =>
  http.post('/admin/waitlist/matches', { stage, q });
export const matchesOf = (filters) => ({
  ...source('/admin/waitlist/matches', filters),
  queryFn: () => readMatches(filters),
});

export const doorGlance = source('/admin/waitlist/glance');
export const approveNext = (form, intent) =>
  intent.post('/admin/waitlist/approve-next', form);
export const correctApplicant = (id, changes) =>
  http.patch(`/admin/waitlist/${id}`, changes);

/** Takes any number. A decision that is repeated changes nothing. */
export async function decideApplicants(verdict, ids) {
  const replies = await inBatches(ids, SelectionForm.ids.maxItems, (batch) =>
    http.post(`/admin/waitlist/${verdict}`, batch),
  );
  return { items: replies.flatMap(({ items }) => items) };
}

const readCsv = (which) =>
  http.post('/admin/waitlist/export', which, {
    responseType: 'arraybuffer',
    timeout: 180_000,
  });

export const exportMatches = ({ stage, q }) => readCsv({ stage, q });

/** Takes any number, and gives one file with one header. */
export async function exportApplicants(ids) {
  const files = await inBatches(ids, MOST_EXPORTED_IDS, readCsv);
  return files
    .map((file) => new Uint8Array(file))
    .reduce((before, file) => {
      const rows = file.subarray(file.indexOf(LINE_FEED) + 1);
      const joined = new Uint8Array(before.length + rows.length);
      joined.set(before);
      joined.set(rows, before.length);
      return joined;
    });
}
