import { labelOf } from '../../utils/labels';

export const isFromStranger = ({ member, applicant }) => !member && !applicant;

export const senderName = ({ member, applicant, email }) =>
  member?.displayName ?? applicant?.name ?? email;

export function whoIsOnFile({ email, member, applicant }) {
  if (member) {
    const standing =
      member.status === 'active' ? 'a member' : 'a suspended member';
    const account =
      member.email === email ? '' : ` who signs in as ${member.email}`;
    return `${member.displayName}, ${standing}${account}`;
  }
  if (applicant)
    return `${applicant.name}, an applicant (${labelOf(applicant.stage)})`;
  return 'No member or applicant has this email';
}
