// A request that succeeds, for every route that writes. Tests that walk the
// routes fail on one that is missing here.
import { randomUUID } from 'node:crypto';
import {
  addToBag,
  earnCredits,
  inDays,
  listingForm,
  listPiece,
  newPhoto,
  picture,
  rentalAt,
} from './market.js';
import { atOnce, bodyOf, newEmail, PASSWORD } from './visitor.js';

/** In all that an example writes, so that a test can look for what is left. */
export const markOf = ({ id }) => `mark${id.slice(-12)}`;

const asLender =
  (status, body) =>
  async ({ her, other }) => ({
    id: (await rentalAt(status, { lender: her, borrower: other })).id,
    body,
  });
const asBorrower =
  (status, body) =>
  async ({ her, other }) => ({
    id: (await rentalAt(status, { lender: other, borrower: her })).id,
    body,
  });
const herPiece = async ({ her }) => ({ id: (await listPiece(her)).id });
const anotherPiece = async ({ other }) => ({ id: (await listPiece(other)).id });
const anotherMember = ({ other }) => ({ id: other.id });
const nothing = () => ({});
const withBody = (example, bodyFor) => async (scene) => ({
  ...(await example(scene)),
  body: await bodyFor(scene),
});

async function applicant({ her, other }) {
  const email = newEmail();
  const { ticket } = await other.send('/waitlist', { email, name: 'A' });
  const { items } = await her.read('/admin/waitlist', { q: email });
  const { id } = items[0];
  return { id, ticket, body: { ids: [id] } };
}

async function enquiry({ her, club }) {
  const email = newEmail();
  await club.visitor().send('/enquiries', { email, message: 'Help' });
  const [{ id }] = await her.readAll('/admin/enquiries', { q: email });
  return { id, body: { ids: [id], kind: 'reply' } };
}

const collection = async (scene) => ({
  title: 'Weddings',
  kind: 'occasion',
  order: 1,
  listingIds: [(await anotherPiece(scene)).id],
});
const story = ({ other }) => ({
  memberId: other.id,
  title: 'Her story',
  body: 'Words',
  isPublished: true,
});
const holiday = () => ({ from: inDays(40), to: inDays(47) });
const stored = (path, formFor) => async (scene) => {
  const body = await formFor(scene);
  return { id: (await scene.her.send(path, body)).id, body };
};

async function claim({ club, other }) {
  const rental = await rentalAt('claimed', {
    lender: other,
    borrower: await club.newMember(),
  });
  return { id: rental.claim.id, body: { reason: 'Worn' } };
}

async function problem({ club, other }) {
  const { id } = await rentalAt('shipped', {
    lender: other,
    borrower: await club.newMember(),
  });
  await other.send(`/rentals/${id}/problem`, { note: 'Lost' });
  return { id, body: { reason: 'Settled' } };
}

async function report({ her, other, club }) {
  const piece = await listPiece(await club.newMember());
  await other.send(`/listings/${piece.id}/report`, { reason: 'Fake' });
  return { id: (await her.readAll('/admin/reports')).at(-1).id };
}

async function cashOut(member, club) {
  await earnCredits(member, await club.newMember());
  return { amountCents: 2000, payoutEmail: `${markOf(member)}@example.com` };
}

const payout = async ({ other, club }) => ({
  id: (await other.send('/payouts', await cashOut(other, club))).id,
  body: { providerRef: 'BANK-1' },
});

const EXAMPLES = {
  'POST /invites/check': async ({ club }) => ({
    body: { code: await club.newCode() },
  }),
  'POST /waitlist': () => ({ body: { email: newEmail(), name: 'A' } }),
  'POST /waitlist/status': async (scene) => ({ body: await applicant(scene) }),

  'POST /waitlist/correct': async (scene) => ({
    body: { ...(await applicant(scene)), email: newEmail() },
  }),
  'POST /waitlist/forget': nothing,
  'POST /waitlist/leave': async (scene) => ({ body: await applicant(scene) }),
  'POST /enquiries': () => ({ body: { email: newEmail(), message: 'Help' } }),

  'POST /auth/email': ({ mark }) => ({
    body: { email: `${mark}@example.com`, currentPassword: PASSWORD },
  }),
  'PATCH /me': async ({ her, mark }) => ({
    body: { displayName: mark, avatarUrl: await newPhoto(her) },
  }),
  'POST /auth/password': () => ({
    body: { currentPassword: PASSWORD, password: PASSWORD },
  }),
  'POST /auth/signout': nothing,
  'POST /me/delete': () => ({ body: { currentPassword: PASSWORD } }),
  'POST /invites': ({ mark }) => ({ body: { label: mark } }),
  'POST /invites/{code}/revoke': async ({ her }) => ({
    id: (await her.send('/invites')).code,
  }),
  'POST /media': async () => ({ file: await picture().jpeg().toBuffer() }),
  'POST /listings': async ({ her, mark }) => ({
    body: await listingForm(her, {
      title: mark,
      designer: mark,
      description: mark,
    }),
  }),
  'PATCH /listings/{id}': withBody(herPiece, ({ mark }) => ({
    description: mark,
    status: 'active',
  })),
  'DELETE /listings/{id}': herPiece,
  'POST /days-off': withBody(nothing, holiday),
  'DELETE /days-off/{id}': stored('/days-off', holiday),
  'PUT /saved/{id}': anotherPiece,
  'DELETE /saved/{id}': anotherPiece,
  'POST /listings/{id}/report': withBody(anotherPiece, ({ mark }) => ({
    reason: mark,
  })),
  'POST /bag': async (scene) => ({
    body: {
      listingId: (await anotherPiece(scene)).id,
      periodDays: 7,
      startDate: inDays(10),
      delivery: 'local',
    },
  }),
  'DELETE /bag/{id}': async (scene) =>
    bodyOf(addToBag(scene.her, await anotherPiece(scene))),
  async 'POST /checkout'(scene) {
    await addToBag(scene.her, await anotherPiece(scene));
    return { body: { paidCents: 5500, address: scene.mark } };
  },
  'POST /rentals/{id}/accept': asLender('requested'),
  'POST /rentals/{id}/seen': asLender('cancelled', { version: 2 }),
  'POST /rentals/{id}/decline': asLender('requested'),
  'POST /rentals/{id}/cancel': asBorrower('requested'),
  'POST /rentals/{id}/ship': asLender('accepted', { tracking: 'OUT-1' }),
  'POST /rentals/{id}/receive': asBorrower('shipped'),
  'POST /rentals/{id}/return': asBorrower('received', { tracking: 'BACK-1' }),
  'POST /rentals/{id}/problem': withBody(asBorrower('shipped'), ({ mark }) => ({
    note: mark,
  })),
  'POST /admin/rentals/{id}/refund': problem,
  'POST /admin/rentals/{id}/complete': problem,
  'POST /admin/rentals/{id}/dismiss': problem,
  'POST /rentals/{id}/confirm': asLender('returned'),
  'POST /rentals/{id}/claim': withBody(asBorrower('received'), ({ mark }) => ({
    reason: 'fit',
    returnMethod: 'courier',
    proof: mark,
  })),
  'POST /rentals/{id}/conversation': asBorrower('cancelled'),
  'POST /conversations': async (scene) => ({
    body: { listingId: (await anotherPiece(scene)).id },
  }),
  'POST /conversations/support': nothing,
  'POST /payouts': async ({ her, club }) => ({
    body: await cashOut(her, club),
  }),

  'POST /admin/waitlist/approve': applicant,
  'POST /admin/waitlist/reject': applicant,
  'POST /admin/waitlist/reopen': applicant,
  'POST /admin/waitlist/search': nothing,
  'POST /admin/waitlist/matches': nothing,
  'POST /admin/waitlist/export': applicant,
  'PATCH /admin/waitlist/{id}': withBody(applicant, () => ({ name: 'Ana' })),
  'POST /admin/waitlist/told': applicant,
  'POST /admin/waitlist/untold': applicant,
  'POST /admin/waitlist/delete': applicant,
  'POST /admin/waitlist/approve-next': withBody(applicant, () => ({
    count: 1,
  })),
  'POST /admin/waitlist/import/layout': () => ({
    file: Buffer.from(newEmail()),
  }),
  'POST /admin/waitlist/import': () => ({
    file: Buffer.from(`${newEmail()}\n${newEmail()}`),
  }),
  'POST /admin/invites': () => ({ body: { count: 2 } }),
  'POST /admin/invites/revoke': async ({ club }) => ({
    body: { codes: [await club.newCode()] },
  }),
  'POST /admin/members/{id}/demote': anotherMember,
  'POST /admin/members/{id}/conversation': anotherMember,
  'POST /admin/waitlist/{id}/link': applicant,
  'POST /admin/enquiries/{id}/invite': enquiry,
  'POST /admin/enquiries/{id}/sent': enquiry,
  'POST /admin/enquiries/close': enquiry,
  'PATCH /admin/club': () => ({ body: { rules: 'Be kind.' } }),
  'POST /admin/seen': () => ({ body: { list: 'waitlist' } }),
  'DELETE /admin/enquiries/{id}': () => ({ id: randomUUID() }),
  'POST /admin/members/{id}/suspend': anotherMember,
  'POST /admin/members/{id}/restore': anotherMember,
  'POST /admin/members/{id}/promote': anotherMember,
  'POST /admin/members/{id}/reset-link': anotherMember,
  'POST /admin/collections': withBody(nothing, collection),
  'DELETE /admin/collections/{id}': stored('/admin/collections', collection),
  'POST /admin/stories': withBody(nothing, story),
  'PATCH /admin/stories/{id}': stored('/admin/stories', story),
  'PATCH /admin/collections/{id}': stored('/admin/collections', collection),
  'POST /admin/support/{id}/close': ({ other }) =>
    other.send('/conversations/support'),
  'DELETE /admin/stories/{id}': stored('/admin/stories', story),
  'POST /admin/reports/{id}/dismiss': report,
  'POST /admin/reports/{id}/take-down': report,
  'POST /admin/claims/{id}/approve': claim,
  'POST /admin/claims/{id}/reject': claim,
  'POST /admin/payouts/{id}/sent': payout,
  'POST /admin/payouts/{id}/failed': payout,
};

/** Sets the scene for a route with new members. Gives its caller, and a way to send it. */
export async function exampleOf(
  club,
  { name, method, pattern, isPublic, isForAdmins },
) {
  const [member, other] = await atOnce(2, () => club.newMember());
  const her = isPublic || isForAdmins ? club.admin : member;
  const example = await EXAMPLES[name]({ club, her, other, mark: markOf(her) });
  const caller = isPublic ? club.visitor() : her;
  return {
    her,
    send({ key = randomUUID(), id = example.id, body = example.body } = {}) {
      const call = caller
        .call(method, pattern.replace(/{\w+}/, id))
        .set('Idempotency-Key', key);
      return example.file
        ? call.attach('file', example.file, 'file')
        : call.send(body);
    },
  };
}
