import { PasswordsService } from '../auth/passwords.service.js';
import { cleanEmail } from '../contract/text.js';
import { OperatorError } from '../faults/operator-error.js';
import { MembersService } from '../members/members.service.js';
import { openClub } from '../server.js';

/** No member, so no standing to hold. */
const OPERATOR = {};

export async function printResetLink(settings, email) {
  const { app, close } = await openClub(settings);
  try {
    const members = app.get(MembersService);
    const [member] = await members.signingInAs(cleanEmail(email));
    if (!member) throw new OperatorError(`No member has the email ${email}.`);
    const { link } = await app
      .get(PasswordsService)
      .createResetLink(OPERATOR, member.id);
    console.log(link);
  } finally {
    await close();
  }
}
