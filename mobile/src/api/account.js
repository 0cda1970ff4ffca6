import { http, source } from './client';

export const me = source('/me');
export const updateProfile = (form) => http.patch('/me', form);
export const changePassword = (form) => http.post('/auth/password', form);
export const signOut = () => http.post('/auth/signout', {}, { timeout: 4000 });

export const members = (q) => source('/admin/members', { q });
export const actOnMember = (id, action) =>
  http.post(`/admin/members/${id}/${action}`);
