import { Amount, Choice, Email, Text } from '../../ground/contract/fields.js';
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

export class CashOutDto {
  @Amount('Amount', { min: 2000 })
  amountCents;

  @Email('Payout email')
  payoutEmail;
}

const PayoutStatus = enumOf('PayoutStatus', ['pending', 'sent', 'failed']);

export class PayoutQuery extends PageQuery {
  @Choice('Status', PayoutStatus, { optional: true })
  status;
}

export class PayoutSentDto {
  @Text('Transfer reference', { max: 100 })
  providerRef;
}

export class PayoutFailedDto {
  @Text('Reason', { max: 300, optional: true })
  reason;
}

const CreditEntry = shape('CreditEntry', {
  id: uuid,
  amountCents: whole,
  kind: enumOf('CreditKind', [
    'earning',
    'spend',
    'cashout',
    'refund',
    'reversal',
  ]),
  rentalId: maybe(uuid),
  rental: maybe(shape('RentalTitle', { title: text })),
  createdAt: instant,
});

export const Ledger = pageOf(CreditEntry, { balanceCents: whole });

export const Payout = shape('Payout', {
  id: uuid,
  userId: uuid,
  member: Person,
  amountCents: whole,
  payoutEmail: maybe(text),
  status: PayoutStatus,
  providerRef: maybe(text),
  failureReason: maybe(text),
  createdAt: instant,
});

export const PayoutPage = pageOf(Payout);

export const ClubPayouts = shape('ClubPayouts', {
  ...PayoutPage.fields,
  items: arrayOf(shape('ClubPayout', { ...Payout.fields, maySettle: flag })),
  pendingCents: whole,
  // Members' balances, which they may yet cash out.
  owedCents: whole,
  isPaymentSimulated: flag,
});
