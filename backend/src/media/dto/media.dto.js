import { List, Text } from '../../ground/contract/fields.js';
import { shape, text, uuid } from '../../ground/contract/replies.js';
import { mediaIdIn } from '../media-urls.js';

export const MOST_UPLOAD_BYTES = 10 * 1024 * 1024;

const isPhotoUrl = (url) => typeof url === 'string' && Boolean(mediaIdIn(url));

export const PhotoUrl = (label) =>
  Text(label, {
    max: 100,
    optional: true,
    rules: [[isPhotoUrl, 'must be an uploaded photo']],
  });

export const PhotoUrls = (max = 10) =>
  List(
    'Photos',
    { schema: text.schema, accepts: isPhotoUrl, plural: 'uploaded photos' },
    { max, optional: true },
  );

export const Upload = shape('Upload', { id: uuid, url: text });

export const VideoAddress = shape('VideoAddress', { url: text });
