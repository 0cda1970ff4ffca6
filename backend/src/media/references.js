import { raw } from '../ground/database/database.js';

const URL_OF_M = `'/media/' || m.id`;

/** Every column that can refer to an upload, and what it then holds. */
export const REFERENCES = {
  'users.avatarUrl': `= ${URL_OF_M}`,
  'listings.photoUrls': `@> ARRAY[${URL_OF_M}] AND status <> 'deleted'`,
  'stories.photoUrls': `@> ARRAY[${URL_OF_M}]`,
  'stories.videoId': '= m.id',
  'rentals.photoUrl': `= ${URL_OF_M}`,
  'fit_claims.photoUrls': `@> ARRAY[${URL_OF_M}]`,
  'fit_claims.proof': `= ${URL_OF_M}`,
  'messages.photoUrl': `= ${URL_OF_M}`,
};

/** Whether anything refers to upload `m`. The offset keeps each test an index probe. */
export const IS_IN_USE = raw(
  `(${Object.entries(REFERENCES)
    .map(([place, test]) => {
      const [table, column] = place.split('.');
      return `EXISTS (SELECT FROM ${table} WHERE "${column}" ${test} OFFSET 0)`;
    })
    .join(' OR ')})`,
);
