import { getFile, http, source } from './client';

export const me = source('/me');
export const hasSessionEnded = () =>
  http.get('/me').then(
    () => false,
    ({ status }) => status === 401,
  );
export const updateProfile = (form) => http.patch('/me', form);
export const changePassword = (form) => http.post('/auth/password', form);
export const changeEmail = (form) => http.post('/auth/email', form);
export const signOut = () => http.post('/auth/signout', {}, { timeout: 4000 });

export const downloadMyData = () => getFile('/me/export');
export const deleteAccount = (form) => http.post('/me/delete', form);

export const club = source('/club');
export const badges = source('/badges');
export const markSeen = (list) => http.post('/admin/seen', { list });
export const person = (id) => source(`/members/${encodeURIComponent(id)}`);

export const members = (filters) => source('/admin/members', filters);
export const exportMembers = (q) => getFile('/admin/members/export', { q });
export const suspendMember = (id, form) =>
  http.post(`/admin/members/${id}/suspend`, form);
export const memberDetails = (id) =>
  source(`/admin/members/${encodeURIComponent(id)}`);
export const readResetLinkStanding = (id) =>
  http.get(`/admin/members/${id}/reset-link`);
export const actOnMember = (id, action, intent) =>
  intent.post(`/admin/members/${id}/${action}`);
