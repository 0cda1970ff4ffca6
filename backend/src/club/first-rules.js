import { CODE_DAYS, CODES_PER_MEMBER } from '../invites/invite-code.js';
import { CLAIM_HOURS, DEADLINES } from '../rentals/transition-table.js';
import { EARNING_PERCENT, FEE_PERCENT } from '../rules/money.js';

/** A true account of the product, which stands until an admin writes her own. */
export const FIRST_RULES = `Joining
The club is by invitation. A member may make ${CODES_PER_MEMBER} invite codes, and each admits one person within ${CODE_DAYS} days. Admins may take a listing down or suspend a member.

What it costs
The borrower pays the lender's price and a ${FEE_PERCENT}% fee, once the lender accepts. When the rental is complete, the lender earns ${EARNING_PERCENT}% of the price as credits, to spend or cash out. A declined or cancelled rental is refunded in full. Payments are simulated for now, so no money moves and no card is needed.

The fit guarantee
If a piece does not fit or is not as described, send it back and claim within ${CLAIM_HOURS} hours of receiving it. An admin decides, and an approved claim refunds everything, the fee included. A claim left undecided for ${DEADLINES.claimed.hours} hours is approved.

No deposit
The club holds no deposit and does not insure pieces. Either member can report a problem, and an admin will refund or complete the rental, or let it go on. Damage and loss are settled between the two members.

What the club keeps
Of an applicant: her name, email, and any handle or line about herself. A cookie remembers her place. If you write to the club, it keeps your email and message until an admin closes the enquiry.
Of a member: her name, email, country, photo, a hash of her password, who invited her, and which rules she accepted. Also her invite codes, listings, saved pieces, rentals and their addresses, claims, reports, messages, credits, payout email, and any story about her.

Who sees it
Members see your name, photo, country, listings, who invited you, when you joined and how many rentals you have completed. An address is shown to the other member of an accepted rental. Admins also see emails, rentals, claims, reports, payouts and what you write to support. The app does not show them your conversations with other members, though whoever runs the club's server can read all that it stores.

Leaving
An applicant can leave the waitlist from her private link, which erases her application. A member can download her data in Settings, and delete her account there once her rentals and payouts have ended. That erases her details and what she wrote. The ledger and past rentals stay, under "Former member". The club also keeps a keyed hash of the email, so that no imported list brings you back. Backups made earlier are not changed.`;
