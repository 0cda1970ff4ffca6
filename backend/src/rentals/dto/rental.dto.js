import { Choice, Flag, Text, Whole } from '../../ground/contract/fields.js';
import { PageQuery, SearchPageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  day,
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
import { Delivery } from '../../listings/dto/listing.dto.js';
import { Person } from '../../members/dto/member.dto.js';
import { PERIOD_DAYS } from '../../rules/dates.js';
import { NEXT_STEPS } from '../next-step.js';
import { MEMBER_STEPS, RULINGS } from '../transition-table.js';

export const Period = enumOf('Period', PERIOD_DAYS);

const RentalStatus = enumOf('RentalStatus', [
  'requested',
  'accepted',
  'shipped',
  'received',
  'claimed',
  'returned',
  'completed',
  'declined',
  'cancelled',
  'refunded',
]);
const RentalRole = enumOf('RentalRole', ['borrower', 'lender']);
const Party = enumOf('RentalParty', [...RentalRole.values, 'club']);
const PaymentStatus = enumOf('PaymentStatus', [
  'authorised',
  'captured',
  'voiding',
  'voided',
  'refunding',
  'refunded',
]);

export class RentalQuery extends PageQuery {
  @Choice('Role', RentalRole, { optional: true })
  role;

  @Choice('Status', RentalStatus, { optional: true })
  status;
}

export class TrackingDto {
  @Text('Tracking number', { max: 100, optional: true })
  tracking;
}

export class ShipmentDto extends TrackingDto {
  @Text('Return address', { max: 500, multiline: true, optional: true })
  returnAddress;
}

export class ProblemDto {
  @Text('What went wrong', { max: 2000, multiline: true })
  note;
}

export class RentalSeenDto {
  @Whole('Version', { min: 1, max: 2 ** 31 - 1 })
  version;
}

export class RulingDto {
  @Text('Reason', { max: 1000, multiline: true })
  reason;
}

export class OversightQuery extends SearchPageQuery {
  @Flag('Needs attention', { inQuery: true })
  needsAttention;
}

export const AMOUNTS = {
  priceCents: whole,
  feeCents: whole,
  creditsUsedCents: whole,
  paidCents: whole,
};

export const TERMS = {
  id: uuid,
  listingId: uuid,
  designer: text,
  title: text,
  photoUrl: text,
  periodDays: Period,
  startDate: day,
  endDate: day,
  delivery: Delivery,
};

export const RentalSummary = shape('RentalSummary', {
  ...TERMS,
  ...AMOUNTS,
  borrowerId: uuid,
  lenderId: uuid,
  paymentRef: uuid,
  status: RentalStatus,
  dueAt: maybe(instant),
  createdAt: instant,
});

export const RentalWithPeople = shape('RentalWithPeople', {
  ...RentalSummary.fields,
  isOverdue: flag,
  hasProblem: flag,
  isUnseen: flag,
  next: maybe(
    shape('NextStep', {
      step: enumOf('AwaitedStep', NEXT_STEPS),
      by: Party,
      day,
    }),
  ),
  // Why it was declined or cancelled.
  endedBy: maybe(
    enumOf('EndedBy', [
      'lender',
      'borrower',
      'timeout',
      'booking',
      'payment',
      'club',
    ]),
  ),
  borrower: Person,
  lender: Person,
});

export const RentalPage = pageOf(RentalWithPeople);

export const OversightPage = pageOf(
  shape('OverseenRental', {
    ...RentalWithPeople.fields,
    isUnanswered: flag,
    lenderEmail: maybe(text),
  }),
);

export const ClaimReason = enumOf('ClaimReason', ['fit', 'notAsDescribed']);
export const ReturnMethod = enumOf('ReturnMethod', ['courier', 'shipping']);

export const FitClaim = shape('FitClaim', {
  id: uuid,
  rentalId: uuid,
  reason: ClaimReason,
  note: maybe(text),
  photoUrls: arrayOf(text),
  returnMethod: ReturnMethod,
  proof: text,
  status: enumOf('ClaimStatus', ['open', 'approved', 'rejected']),
  decidedBy: maybe(uuid),
  rejectionReason: maybe(text),
  createdAt: instant,
});

export const Rental = shape('Rental', {
  ...RentalWithPeople.fields,
  role: enumOf('RentalViewer', [...RentalRole.values, 'admin']),
  rulings: arrayOf(enumOf('Ruling', RULINGS)),
  version: whole,
  problems: arrayOf(
    shape('ProblemReport', { by: Party, note: text, at: maybe(instant) }),
  ),
  // Another member has the piece that this one waits for.
  isPieceAway: flag,
  isPieceOverdue: flag,
  // An earlier rental of the piece is still to be sent.
  isBookedEarlier: flag,
  // An admin ended it while the piece was out.
  pausedPiece: flag,
  // The first of its problems.
  problemBy: maybe(uuid),
  problemNote: maybe(text),
  ruling: maybe(text),
  unconfirmed: flag,
  returnAddress: maybe(text),
  sendFrom: day,
  // The requests that accepting would decline.
  rivalCount: whole,
  actions: arrayOf(enumOf('RentalAction', MEMBER_STEPS)),
  address: maybe(text),
  earningCents: whole,
  paymentStatus: maybe(PaymentStatus),
  trackingOut: maybe(text),
  trackingBack: maybe(text),
  receivedAt: maybe(instant),
  claimBy: maybe(instant),
  claim: maybe(FitClaim),
  timeline: arrayOf(
    shape('RentalEvent', { status: RentalStatus, at: instant }),
  ),
});
