import { Flag, List, Text, Whole } from '../../ground/contract/fields.js';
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

const CODE_ITEM = {
  schema: { type: 'string', maxLength: 100 },
  accepts: (code) => typeof code === 'string' && code.length <= 100,
  plural: 'invite codes',
};

export class CodeSelectionDto {
  @List('Codes', CODE_ITEM, { min: 1, max: 100 })
  codes;
}

export class InviteQuery extends PageQuery {
  @Text('Label', { max: 60, optional: true })
  label;

  // Leaves out those that an admin made for the club.
  @Flag('Personal', { inQuery: true })
  personal;
}

export class ClubCodeQuery extends PageQuery {
  // Longer than one can type: a code made for an enquiry may be labelled with its email.
  @Text('Label', { max: 300, optional: true })
  label;

  @Flag('Unlabelled', { inQuery: true })
  unlabelled;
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
  // The same for all the codes of one request.
  createdAt: instant,
  expiresAt: instant,
});

export const InviteBatch = shape('InviteBatch', { items: arrayOf(Invite) });

export const InvitePage = pageOf(Invite, { remaining: maybe(whole) });

export const ClubCodePage = pageOf(
  shape('ClubCode', { ...Invite.fields, creator: Person }),
);

/** All of the club's codes that share a label. */
export const CodeBatchPage = pageOf(
  shape('CodeBatch', {
    label: maybe(text),
    total: whole,
    active: whole,
    used: whole,
    lastCreatedAt: instant,
  }),
);

export const Revocation = shape('Revocation', { revoked: whole });

export const Invitation = shape('Invitation', {
  // Null when the club itself invites her.
  inviterName: maybe(text),
  // The approved applicant that it was made for.
  guestName: maybe(text),
  isFounding: flag,
  expiresAt: instant,
});
