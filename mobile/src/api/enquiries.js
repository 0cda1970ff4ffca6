import { ClosingForm } from '../generated/forms';
import { http, inBatches, source } from './client';

export const enquiries = (filters) => source('/admin/enquiries', filters);
export const inviteEnquirer = (id, intent) =>
  intent.post(`/admin/enquiries/${id}/invite`);
export const noteSent = (id, kind) =>
  http.post(`/admin/enquiries/${id}/sent`, { kind });

/** Takes any number, and gives how many of them were still open. */
export async function closeEnquiries(ids) {
  const replies = await inBatches(ids, ClosingForm.ids.maxItems, (batch) =>
    http.post('/admin/enquiries/close', batch),
  );
  return replies.reduce((sum, { closed }) => sum + closed, 0);
}
