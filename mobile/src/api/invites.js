import { CodeSelectionForm } from '../generated/forms';
import { http, inBatches, readAll, source } from './client';

export const myInvites = source('/invites', { personal: true });
export const createInvite = (form, intent) => intent.post('/invites', form);
export const revokeInvite = (code) => http.post(`/invites/${code}/revoke`);

export const codeBatches = (q) => source('/admin/invites/batches', { q });
export const createClubCodes = (form, intent) =>
  intent.post('/admin/invites', form);

/** Read whole, as it is printed and copied whole. */
export function codeBatch(label) {
  const codes = source(
    '/admin/invites',
    label ? { label } : { unlabelled: true },
  );
  return { ...codes, queryFn: () => readAll(codes, Infinity) };
}

/** Takes any number, and gives how many it ended. */
export async function revokeClubCodes(codes) {
  const replies = await inBatches(
    codes,
    CodeSelectionForm.codes.maxItems,
    ({ ids }) => http.post('/admin/invites/revoke', { codes: ids }),
  );
  return replies.reduce((sum, { revoked }) => sum + revoked, 0);
}
