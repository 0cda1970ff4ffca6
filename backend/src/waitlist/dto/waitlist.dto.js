import { Choice, Email, ID_ITEM, List, Text } from '../../contract/fields.js';
import { SearchPageQuery } from '../../contract/paging.js';
import {
  arrayOf,
  enumOf,
  flag,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../contract/replies.js';
import { InviteStatus } from '../../invites/dto/invite.dto.js';
import { bareHandle } from '../social-handle.js';

export const WaitlistStatus = enumOf('WaitlistStatus', [
  'waiting',
  'invited',
  'rejected',
]);

export class ApplicationDto {
  @Email()
  email;

  @Text('Name', { max: 100 })
  name;

  @Text('Social handle', { max: 200, optional: true, clean: bareHandle })
  handle;

  @Text('About you', { max: 300, multiline: true, optional: true })
  about;
}

export class TicketDto {
  @Text('Ticket', { max: 100 })
  ticket;
}

export class QueueQuery extends SearchPageQuery {
  @Choice('Status', WaitlistStatus, { optional: true })
  status;
}

export class SelectionDto {
  @List('Selection', ID_ITEM, { min: 1, max: 100 })
  ids;
}

export const Place = shape('Place', {
  // Without one, the club has answered.
  position: maybe(whole),
  ticket: maybe(text),
  link: maybe(text),
});

export const PrivateLink = shape('PrivateLink', { link: text });

export const Standing = shape('Standing', {
  name: text,
  status: WaitlistStatus,
  position: maybe(whole),
  code: maybe(text),
  codeStatus: maybe(InviteStatus),
  inviterName: maybe(text),
  expiresAt: maybe(instant),
  link: text,
  // For her friends.
  plainLink: text,
});

export const WaitlistEntry = shape('WaitlistEntry', {
  id: uuid,
  email: text,
  name: text,
  handle: maybe(text),
  about: maybe(text),
  status: WaitlistStatus,
  isMember: flag,
  code: maybe(text),
  codeStatus: maybe(InviteStatus),
  link: maybe(text),
  expiresAt: maybe(instant),
  decidedBy: maybe(uuid),
  decidedAt: maybe(instant),
  createdAt: instant,
});

export const QueuePage = pageOf(WaitlistEntry, {
  counts: shape('QueueCounts', {
    waiting: whole,
    invited: whole,
    rejected: whole,
  }),
});

export const Decisions = shape('Decisions', { items: arrayOf(WaitlistEntry) });
