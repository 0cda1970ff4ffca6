import { PasswordsService } from '../../auth/passwords.service.js';
import { cleanEmail } from '../../ground/contract/text.js';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { MembersService } from '../../members/members.service.js';
import { openClub } from '../server.js';

/** No member, so no standing to hold. */
const OPERATOR = {};

export async function resetLinkIn(app, email) {
  const [member] = await app.get(MembersService).signingInAs(cleanEmail(email));
  if (!member) throw new OperatorError(`No member has the email ${email}.`);
  return (await app.get(PasswordsService).createResetLink(OPERATOR, member.id))
    .link;
}

export async function resetLink(settings, email) {
  const { app, close } = await openClub(settings);
  return resetLinkIn(app, email).finally(close);
}
