import { Day, Id } from '../../ground/contract/fields.js';
import { PageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  day,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
} from '../../ground/contract/replies.js';
import { Person } from '../../members/dto/member.dto.js';
import { RentalSummary, TERMS } from '../../rentals/dto/rental.dto.js';

export class DaysOffDto {
  @Day('First day')
  from;

  @Day('Last day')
  to;

  /** Her whole closet without it. */
  @Id('Piece', { optional: true })
  listingId;
}

export class DaysOffQuery extends PageQuery {
  /** Only those that cover this piece: its own, and her whole closet's. */
  @Id('Piece', { optional: true })
  listingId;
}

export const DaysOff = shape('DaysOff', {
  id: uuid,
  from: day,
  to: day,
  listingId: maybe(uuid),
  title: maybe(text),
  // Her requests and running rentals that fall in them.
  rentals: arrayOf(
    shape('RentalInDaysOff', {
      ...TERMS,
      status: RentalSummary.fields.status,
      borrower: Person,
    }),
  ),
});

export const DaysOffPage = pageOf(DaysOff);
