import { Email, Text } from '../../ground/contract/fields.js';
import {
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
} from '../../ground/contract/replies.js';
import { Member } from '../../members/dto/member.dto.js';
import { WaitlistEntry } from '../../waitlist/dto/waitlist.dto.js';

export class EnquiryDto {
  @Email()
  email;

  @Text('Message', { max: 1000, multiline: true })
  message;
}

export const EnquiryPage = pageOf(
  shape('Enquiry', {
    id: uuid,
    // As she typed it. Nothing proves that it is hers.
    email: text,
    message: text,
    member: maybe(Member),
    applicant: maybe(WaitlistEntry),
    createdAt: instant,
  }),
);
