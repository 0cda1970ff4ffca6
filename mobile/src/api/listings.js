import { http, source } from './client';

export const home = source('/home');
export const myCloset = source('/closet');
export const usualDelivery = source('/closet/delivery');
export const savedPieces = source('/saved');
export const search = (filters) => source('/listings', filters);
export const checkSearch = (filters) =>
  http.get('/listings', { params: { ...filters, limit: 1 } });
export const suggestions = (field, q) => source('/suggestions', { field, q });

export const listing = (id) => source(`/listings/${encodeURIComponent(id)}`);
export const saveListing = (id, fields, intent) =>
  id ? http.patch(`/listings/${id}`, fields) : intent.post('/listings', fields);
export const deleteListing = (id) => http.delete(`/listings/${id}`);
export const setSaved = (id, isSaved) =>
  http[isSaved ? 'put' : 'delete'](`/saved/${id}`);
export const daysOff = (listingId) =>
  source('/days-off', { listingId, limit: 100 });
export const addDaysOff = (range, intent) => intent.post('/days-off', range);
export const removeDaysOff = (id) => http.delete(`/days-off/${id}`);
export const reportListing = (id, form, intent) =>
  intent.post(`/listings/${id}/report`, form);
