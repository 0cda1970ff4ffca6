import { http, source } from './client';

export const bag = (creditsCents) => source('/bag', { creditsCents });
export const addToBag = (line, intent) => intent.post('/bag', line);
export const removeFromBag = (id) => http.delete(`/bag/${id}`);
export const checkOut = (form, intent) => intent.post('/checkout', form);

export const rentals = (filters) => source('/rentals', filters);
export const rental = (id) => source(`/rentals/${encodeURIComponent(id)}`);
export const takeStep = (id, step, form) =>
  http.post(`/rentals/${encodeURIComponent(id)}/${step}`, form);
export const markRentalSeen = (id, version) =>
  http.post(`/rentals/${id}/seen`, { version });

export const fileClaim = (id, form, intent) =>
  intent.post(`/rentals/${encodeURIComponent(id)}/claim`, form);
export const allRentals = (filters) => source('/admin/rentals', filters);
export const ruleOn = (id, ruling, form) =>
  http.post(`/admin/rentals/${id}/${ruling}`, form);

export const openClaims = source('/admin/claims');
export const decideClaim = (id, verdict, form) =>
  http.post(`/admin/claims/${id}/${verdict}`, form);

export const ledger = source('/credits');
export const myPayouts = source('/payouts', { limit: 10 });
export const cashOut = (form, intent) => intent.post('/payouts', form);
export const allPayouts = (status) => source('/admin/payouts', { status });
export const settlePayout = (id, outcome, form) =>
  http.post(`/admin/payouts/${id}/${outcome}`, form);
