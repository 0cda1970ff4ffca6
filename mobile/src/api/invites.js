import { CodeSelectionForm } from '../generated/forms';
import { inGroupsOf } from '../utils/lists';
import { http, readAll, source } from './client';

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
export async function revokeClubCodes(allCodes) {
  let revoked = 0;
  for (const codes of inGroupsOf(CodeSelectionForm.codes.maxItems, allCodes))
    revoked += (await http.post('/admin/invites/revoke', { codes })).revoked;
  return revoked;
}
