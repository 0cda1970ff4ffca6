import { Amount, Choice, Day, Id, Text } from '../../ground/contract/fields.js';
import {
  arrayOf,
  flag,
  instant,
  maybe,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { Delivery } from '../../listings/dto/listing.dto.js';
import {
  AMOUNTS,
  Period,
  RentalSummary,
  TERMS,
} from '../../rentals/dto/rental.dto.js';

export class BagLineDto {
  @Id('Piece')
  listingId;

  @Choice('Period', Period)
  periodDays;

  @Day('Start date')
  startDate;

  @Choice('Delivery', Delivery)
  delivery;
}

export class BagQuery {
  @Amount('Credits to apply', { optional: true, inQuery: true })
  creditsCents;
}

export class CheckoutDto {
  @Amount('Credits to apply', { optional: true })
  creditsCents;

  @Amount('Total')
  paidCents;

  @Text('Shipping address', { max: 500, multiline: true, optional: true })
  address;
}

export const BagLine = shape('BagLine', { ...TERMS, ...AMOUNTS });

export const Bag = shape('Bag', {
  lines: arrayOf(BagLine),
  ...AMOUNTS,
  balanceCents: whole,
  notices: arrayOf(shape('BagNotice', { id: uuid, notice: text })),
  isPaymentSimulated: flag,
  // The soonest that a request made now would lapse.
  answerBy: maybe(instant),
  // The one that she last gave, if a line here is shipped.
  lastAddress: maybe(text),
});

export const Order = shape('Order', {
  paymentRef: uuid,
  rentals: arrayOf(RentalSummary),
});
