import { Text, Whole } from '../../ground/contract/fields.js';
import { PageQuery } from '../../ground/contract/paging.js';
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
} from '../../ground/contract/replies.js';
import { Person } from '../../members/dto/member.dto.js';
import { bareCode } from '../invite-code.js';

export class InviteCodeDto {
  // Any short text passes, so a malformed code is answered like an unknown one.
  @Text('Invite code', { max: 100, clean: bareCode })
  code;
}

export class InviteDto {
  @Text('Label', { max: 60, optional: true })
  label;
}

export class InviteBatchDto extends InviteDto {
  @Whole('How many', { min: 1, max: 100 })
  count;
}

export class InviteQuery extends PageQuery {
  @Text('Label', { max: 60, optional: true })
  label;
}

export const InviteStatus = enumOf('InviteStatus', [
  'active',
  'used',
  'expired',
]);

export const Invite = shape('Invite', {
  code: text,
  status: InviteStatus,
  // Expired before its time.
  revoked: flag,
  label: maybe(text),
  link: text,
  createdBy: maybe(uuid),
  usedBy: maybe(uuid),
  guest: maybe(Person),
  expiresAt: instant,
});

export const InviteBatch = shape('InviteBatch', { items: arrayOf(Invite) });

export const InvitePage = pageOf(Invite, { remaining: maybe(whole) });

export const Invitation = shape('Invitation', {
  // Null when the club itself invites her.
  inviterName: maybe(text),
  // The approved applicant that it was made for.
  guestName: maybe(text),
  isFounding: flag,
  expiresAt: instant,
});
