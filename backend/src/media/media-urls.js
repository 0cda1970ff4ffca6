const PHOTO_URL = /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export const mediaUrl = (id) => `/media/${id}`;

export const mediaIdIn = (url) => PHOTO_URL.exec(url)?.[1];

export const thumbnailOf = (url) => (url ? `${url}/thumbnail` : null);
