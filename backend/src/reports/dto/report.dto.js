import { Text } from '../../ground/contract/fields.js';
import {
  flag,
  instant,
  pageOf,
  shape,
  text,
  uuid,
} from '../../ground/contract/replies.js';
import { ListingCard } from '../../listings/dto/listing.dto.js';
import { Person } from '../../members/dto/member.dto.js';

export class ReportDto {
  @Text('Reason', { max: 1000, multiline: true })
  reason;
}

export class TakeDownDto {
  @Text('Reason', { max: 1000, multiline: true, optional: true })
  reason;
}

export const ReportPage = pageOf(
  shape('Report', {
    id: uuid,
    reason: text,
    listing: ListingCard,
    reporter: Person,
    isForAnotherAdmin: flag,
    createdAt: instant,
  }),
);
