import { http, source } from './client';

const saveUnder = (path) => (id, form, intent) =>
  id ? http.patch(`${path}/${id}`, form) : intent.post(path, form);

export const stories = source('/stories');
export const story = (id) => source(`/stories/${encodeURIComponent(id)}`);

export const allStories = source('/admin/stories');
export const storyToEdit = (id) =>
  source(`/admin/stories/${encodeURIComponent(id)}`);
export const saveStory = saveUnder('/admin/stories');
export const deleteStory = (id) => http.delete(`/admin/stories/${id}`);

export const allCollections = source('/admin/collections');
export const saveCollection = saveUnder('/admin/collections');
export const deleteCollection = (id) => http.delete(`/admin/collections/${id}`);

export const openReports = source('/admin/reports');
export const decideReport = (id, verdict, form) =>
  http.post(`/admin/reports/${id}/${verdict}`, form);
