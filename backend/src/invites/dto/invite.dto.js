import { Text } from '../../contract/fields.js';
import {
  enumOf,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../contract/replies.js';
import { Person } from '../../members/dto/member.dto.js';
import { bareCode } from '../invite-code.js';

export class InviteCodeDto {
  // Any short text passes, so a malformed code is answered like an unknown one.
  @Text('Invite code', { max: 100, clean: bareCode })
  code;
}

export const InviteStatus = enumOf('InviteStatus', [
  'active',
  'used',
  'expired',
]);

export const Invite = shape('Invite', {
  code: text,
  status: InviteStatus,
  link: text,
  createdBy: maybe(uuid),
  usedBy: maybe(uuid),
  guest: maybe(Person),
  expiresAt: instant,
});

export const InvitePage = pageOf(Invite, { remaining: maybe(whole) });

export const Invitation = shape('Invitation', {
  inviterName: maybe(text),
  expiresAt: instant,
});
