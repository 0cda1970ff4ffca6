import { stat } from 'node:fs/promises';
import path from 'node:path';

const SUFFIXES = { photo: 'jpg', thumbnail: 'small.jpg', video: 'video' };

export const JPEG = 'image/jpeg';
export const RENDITIONS = Object.keys(SUFFIXES);

/** Where a rendition lies in the media folder. */
export const fileOf = (id, rendition) =>
  path.join(id.slice(0, 2), `${id}.${SUFFIXES[rendition]}`);

/** The files of a stored upload. */
export const filesOf = ({ id, contentType }) =>
  (contentType === JPEG ? ['photo', 'thumbnail'] : ['video']).map((rendition) =>
    fileOf(id, rendition),
  );

/** A missing file has none. */
export const bytesIn = (file) =>
  stat(file).then(
    ({ size }) => size,
    () => 0,
  );
