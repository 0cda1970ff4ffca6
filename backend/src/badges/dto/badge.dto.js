import { Choice } from '../../ground/contract/fields.js';
import { enumOf, maybe, shape, whole } from '../../ground/contract/replies.js';

export class SeenDto {
  @Choice('List', enumOf('SeenList', ['waitlist', 'enquiries']))
  list;
}

export const Badges = shape('Badges', {
  bag: whole,
  borrowing: whole,
  lending: whole,
  messages: whole,
  // All that is open.
  admin: maybe(
    shape('AdminBadges', {
      waiting: whole,
      enquiries: whole,
      rentals: whole,
      claims: whole,
      support: whole,
      reports: whole,
      payouts: whole,
    }),
  ),
  // What of that is urgent, or new to this admin.
  attention: maybe(
    shape('Attention', {
      total: whole,
      urgentEnquiries: whole,
      unseen: shape('Unseen', { waitlist: whole, enquiries: whole }),
    }),
  ),
});
