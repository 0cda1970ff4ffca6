import { http, source } from './client';

export const checkCode = (code) => http.post('/invites/check', { code });
export const signUp = (form) => http.post('/auth/signup', form);
export const signIn = (form) => http.post('/auth/signin', form);
export const resetPassword = (form) => http.post('/auth/reset', form);

export const joinWaitlist = (form, intent) => intent.post('/waitlist', form);
export const readStanding = (ticket) =>
  http.post('/waitlist/status', { ticket });

export const myInvites = source('/invites');
export const createInvite = (form, intent) => intent.post('/invites', form);
export const revokeInvite = (code) => http.post(`/invites/${code}/revoke`);

export const queue = (filters) => source('/admin/waitlist', filters);
export const decideApplicants = (verdict, ids) =>
  http.post(`/admin/waitlist/${verdict}`, { ids });
