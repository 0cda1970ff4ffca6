import {
  Choice,
  Email,
  ID_ITEM,
  List,
  Text,
} from '../../ground/contract/fields.js';
import {
  arrayOf,
  enumOf,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { Member, Person } from '../../members/dto/member.dto.js';
import { WaitlistEntry } from '../../waitlist/dto/waitlist.dto.js';

const AnswerKind = enumOf('AnswerKind', [
  'invitation',
  'privateLink',
  'resetLink',
  'reply',
]);

export class EnquiryDto {
  @Email()
  email;

  @Text('Message', { max: 1000, multiline: true })
  message;
}

export class AnswerDto {
  @Choice('Kind', AnswerKind)
  kind;
}

export class ClosingDto {
  @List('Selection', ID_ITEM, { min: 1, max: 1000 })
  ids;
}

export const Closed = shape('Closed', { closed: whole });

export const EnquirerCode = shape('EnquirerCode', {
  code: text,
  link: text,
  expiresAt: instant,
});

export const EnquiryPage = pageOf(
  shape('Enquiry', {
    id: uuid,
    // As she typed it. Nothing proves that it is hers.
    email: text,
    message: text,
    // Her account, which need not have this email.
    member: maybe(Member),
    applicant: maybe(WaitlistEntry),
    // These two are given only while they work.
    invitation: maybe(EnquirerCode),
    resetLinkExpiresAt: maybe(instant),
    answers: arrayOf(
      shape('Answer', { kind: AnswerKind, admin: Person, sentAt: instant }),
    ),
    createdAt: instant,
  }),
);
