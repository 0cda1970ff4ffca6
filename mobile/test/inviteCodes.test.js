import fc from 'fast-check';
import {
  codeIn,
  displayCode,
  invitationMail,
  invitationText,
} from '../src/services/inviteCodes';

const anyCode = fc.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/);

test('the code is found however it is typed or pasted', () => {
  fc.assert(
    fc.property(anyCode, (code) => {
      const link = `https://WARDR8BE.example/app/invite/${code}`;
      const forms = [
        ` ${displayCode(code).toLowerCase()}\n`,
        [...code].join(' '),
        `${link}?from=chat`,
        `peerpeer://invite/${code.toLowerCase()}`,
        invitationText({ code, link }),
        `Anna-Mary says: ${displayCode(code)}!`,
      ];
      expect(forms.map(codeIn)).toEqual(forms.map(() => code));
    }),
  );
});

test("an applicant's email cannot add to the mail's headers", () => {
  const mail = invitationMail({
    email: 'a?bcc=b&c@example.com',
    code: 'K7MP4XQ9',
    link: 'x',
  });
  expect(mail).toMatch(
    /^mailto:a%3Fbcc%3Db%26c@example.com\?subject=[^&]+&body=[^&]+$/,
  );
});
