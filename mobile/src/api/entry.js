import { http } from './client';

export const checkCode = (code) => http.post('/invites/check', { code });
export const signUp = (form) => http.post('/auth/signup', form);
export const signIn = (form) => http.post('/auth/signin', form);
export const resetPassword = (form) => http.post('/auth/reset', form);

export const checkResetLink = (resetToken) =>
  http.post('/auth/reset/check', { resetToken });

export const sendEnquiry = (form, intent) => intent.post('/enquiries', form);

export const leaveWaitlist = (ticket) =>
  http.post('/waitlist/leave', { ticket });
export const replacePrivateLink = (id, intent) =>
  intent.post(`/admin/waitlist/${id}/link`);
export const joinWaitlist = (form, intent) => intent.post('/waitlist', form);
export const correctApplication = (ticket, changes) =>
  http.post('/waitlist/correct', { ...changes, ticket });
export const clearTicketCookie = () => http.post('/waitlist/forget');
/** Without a ticket, the server goes by its cookie. */
export const readStanding = (ticket) =>
  http.post('/waitlist/status', { ticket });
