import { source } from './client';

export const UPLOADING = { mutationKey: ['upload'] };

export const uploadMedia = (part, intent, onProgress) => {
  const form = new FormData();
  form.append('file', part);
  return intent.post('/media', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 180_000,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
};

export const videoAddress = (id) => source(`/media/${id}/address`);
