import fc from 'fast-check';
import { codeIn, displayCode, tidyPasted } from '../src/utils/inviteCodes';
import { invitationLetter, mailAddressOf } from '../src/utils/letters';

const anyCode = fc.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/);
const invite = {
  code: 'K7MP4XQ9',
  link: '',
  expiresAt: '2027-02-05T12:00:00Z',
};

test('the code is found however it is typed or pasted', () => {
  fc.assert(
    fc.property(anyCode, (code) => {
      const link = `https://WARDR8BE.example/app/invite/${code}`;
      const shown = displayCode(code);
      const forms = [
        ` ${shown.toLowerCase()}\n`,
        [...code].join(' '),
        `${link}?from=chat`,
        `peerpeer://invite/${code.toLowerCase()}`,
        invitationLetter({ ...invite, code, link }).text,
        invitationLetter({ ...invite, code, name: 'Sara Beth' }).text,
        `Anna-Mary says: ${shown}!`,
        `Code: ${shown.replace('-', ' ')}`,
        `my code is ${shown.toLowerCase()}!`,
        `here ${shown.replace('-', ' ')} have fun`,
      ];
      expect(forms.map((form) => codeIn(form))).toEqual(forms.map(() => code));
    }),
    { numRuns: 500 },
  );
});

test('a paste is cut down to its code, and typing is left as it is', () => {
  expect(tidyPasted('Code: K7MP 4XQ9', '')).toBe('K7MP-4XQ9');
  expect(tidyPasted('K7P-4XQ9', 'K7MP-4XQ9')).toBe('K7P-4XQ9');
  expect(tidyPasted('K7mP-4XQ9', 'K7P-4XQ9')).toBe('K7mP-4XQ9');
});

test("an applicant's email cannot add to the mail's headers", () => {
  const letter = invitationLetter({
    ...invite,
    email: 'a?bcc=b&c@example.com',
  });
  expect(mailAddressOf(letter)).toMatch(
    /^mailto:a%3Fbcc%3Db%26c@example.com\?subject=[^&]+&body=[^&]+$/,
  );
});
