import { postFile, source } from './client';

export const UPLOADING = { mutationKey: ['upload'] };

export const uploadMedia = (part, intent, onProgress) =>
  postFile(intent, '/media', part, {
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });

export const videoAddress = (id) => source(`/media/${id}/address`);
