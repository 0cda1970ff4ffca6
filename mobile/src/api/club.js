import { http, source } from './client';

export const houseRules = source('/rules');
export const clubForAdmins = source('/admin/club');
export const changeClub = (changes) => http.patch('/admin/club', changes);
