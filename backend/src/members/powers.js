// What one admin may do to a member.
import { isAdmin } from '../ground/contract/access.js';
import { forbidden } from '../ground/faults/refusals.js';

const isSeniorAdmin = (member, admin) =>
  isAdmin(member) &&
  (member.adminRank - admin.adminRank || member.id.localeCompare(admin.id)) < 0;

/** Those that would give her power over the member. */
const OVER_JUNIORS_ONLY = ['suspend', 'demote', 'reset-link'];

const APPLIES = {
  'reset-link': ({ status }) => status === 'active',
  promote: (member) => member.status === 'active' && !isAdmin(member),
  demote: isAdmin,
  suspend: ({ status }) => status === 'active',
  restore: ({ status }) => status === 'suspended',
};

export const MEMBER_ACTIONS = Object.keys(APPLIES);

export function refuseIfSenior(member, admin) {
  if (admin.id && isSeniorAdmin(member, admin)) {
    throw forbidden('She became an admin before you, so you cannot do that.');
  }
}

export const asSeenByAdmin = (admin, member) => ({
  ...member,
  joinedBy: member.invitesUsed?.[0]?.origin ?? null,
  actions: MEMBER_ACTIONS.filter(
    (action) =>
      APPLIES[action](member) &&
      !(OVER_JUNIORS_ONLY.includes(action) && isSeniorAdmin(member, admin)),
  ),
});
