import { List, Text } from '../../contract/fields.js';
import { namedSchemas, shape, text, uuid } from '../../contract/replies.js';
import { mediaIdIn } from '../media-urls.js';

export const MOST_UPLOAD_BYTES = 10 * 1024 * 1024;

namedSchemas.UploadDto = {
  type: 'object',
  required: ['file'],
  properties: {
    file: { type: 'string', format: 'binary', maxLength: MOST_UPLOAD_BYTES },
  },
};

const isPhotoUrl = (url) => typeof url === 'string' && Boolean(mediaIdIn(url));

export const PhotoUrl = (label) =>
  Text(label, {
    max: 100,
    optional: true,
    rules: [[isPhotoUrl, 'must be an uploaded photo']],
  });

export const PhotoUrls = () =>
  List(
    'Photos',
    { schema: text.schema, accepts: isPhotoUrl, plural: 'uploaded photos' },
    { max: 10, optional: true },
  );

export const Upload = shape('Upload', { id: uuid, url: text });

export const VideoAddress = shape('VideoAddress', { url: text });
