import { beforeEach } from '@jest/globals';
import { CreditsService } from '../../src/credits/credits.service.js';
import { PAYMENT_PROVIDER } from '../../src/payments/payment-provider.js';
import { DeadlineSweep } from '../../src/rentals/deadline-sweep.js';
import { useClub } from '../support/club.js';
import { listPiece } from '../support/market.js';
import { atOnce } from '../support/visitor.js';

/** A club where each test has its own lender, borrower and piece, at a fixed time. */
export function useMarket(env) {
  const club = useClub(env);
  const deal = {};
  beforeEach(async () => {
    club.setTime('2027-03-01T12:00:00Z');
    [deal.lender, deal.borrower] = await atOnce(2, () => club.newMember());
    deal.listing = await listPiece(deal.lender);
  });

  return {
    club,
    deal,
    provider: () => club.service(PAYMENT_PROVIDER),
    sweep: () => club.service(DeadlineSweep).sweep(),
    latest: ({ id }) => deal.borrower.read(`/rentals/${id}`),
    balanceOf: async (member) => (await member.read('/me')).creditCents,
    giveCredits: ({ id }, amountCents) =>
      club.db.atomically((tx) =>
        club
          .service(CreditsService)
          .post(tx, { userId: id, amountCents, kind: 'earning' }),
      ),
    /** The provider's own record of a rental's charge. */
    async chargeFor({ id }) {
      const { payment } = await club.db.rental.findUnique({
        where: { id },
        include: { payment: true },
      });
      return club.db.localCharge.findUnique({
        where: { reference: payment.providerRef },
      });
    },
  };
}
