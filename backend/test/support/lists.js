import { bodyOf } from './visitor.js';

/** Sends lists to a club as its admin. `choice` holds her `headerRow` and `columns`. */
export function listsOf(club) {
  const send =
    (path) =>
    (content, choice = {}) =>
      club.admin
        .call('post', `/admin/waitlist/import${path}`)
        .field(choice)
        .attach('file', Buffer.from(content), 'list.csv');
  const answerAt = (path) => (content, choice) =>
    bodyOf(send(path)(content, choice));
  return {
    importing: send(''),
    imported: answerAt(''),
    preview: answerAt('?preview=true'),
    layout: answerAt('/layout'),
  };
}
