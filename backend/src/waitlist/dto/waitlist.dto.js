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

export const Place = shape('Place', { position: whole, ticket: maybe(text) });

export const Standing = shape('Standing', {
  status: WaitlistStatus,
  position: maybe(whole),
  code: maybe(text),
  codeStatus: maybe(InviteStatus),
});

const WaitlistEntry = shape('WaitlistEntry', {
  id: uuid,
  email: text,
  name: text,
  handle: maybe(text),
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
