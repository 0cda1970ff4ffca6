import { Password, Text } from '../../ground/contract/fields.js';
import {
  arrayOf,
  instant,
  maybe,
  shape,
  text,
  whole,
} from '../../ground/contract/replies.js';
import { Member, Person } from '../../members/dto/member.dto.js';

export class AccountDeletionDto {
  @Password('Your password', { min: 1 })
  currentPassword;
}

export class SuspensionDto {
  @Text('Note', { max: 500, multiline: true, optional: true })
  note;
}

/** What the club knows of a member, for its admins alone. */
export const MemberRecord = shape('MemberRecord', {
  ...Member.fields,
  suspendedAt: maybe(instant),
  suspender: maybe(Person),
  suspensionNote: maybe(text),
  // Of the club's code that she joined with.
  batchLabel: maybe(text),
  application: maybe(
    shape('PastApplication', {
      name: text,
      email: text,
      handle: maybe(text),
      about: maybe(text),
      createdAt: instant,
    }),
  ),
  // Her own, without their labels, which only she sees.
  liveCodes: arrayOf(shape('LiveCode', { code: text, expiresAt: instant })),
  counts: shape('MemberCounts', {
    liveClubCodes: whole,
    borrowed: whole,
    lent: whole,
    // On either side of a rental, open or settled.
    problems: whole,
    claims: whole,
  }),
});
