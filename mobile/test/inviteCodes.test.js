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

describe('a link that mail scanners have wrapped', () => {
  const anyScanner = fc.constantFrom(
    (link, noise) =>
      `https://safe.example/?url=${encodeURIComponent(link)}&data=05%7C${noise}%7C&reserved=0`,
    (link, noise) =>
      `https://mail.example/url?id=${noise}&q=${encodeURIComponent(link).replaceAll('%2F', '%2f')}`,
    (link, noise) => `https://guard.example/v3/__${link}__;!!${noise}$`,
    (link, noise) =>
      `https://guard.example/v2/url?u=${link.replace(':', '-3A').replaceAll('/', '_')}&d=${noise}`,
  );
  const anyWrapping = fc
    .tuple(fc.array(anyScanner, { minLength: 1, maxLength: 3 }), anyCode)
    .map(
      ([scanners, noise]) =>
        (code) =>
          scanners.reduce(
            (link, scan) => scan(link, noise),
            `https://club.example/app/invite/${code}`,
          ),
    );

  test('gives its code', () => {
    fc.assert(
      fc.property(anyCode, anyWrapping, (code, wrap) => {
        expect(codeIn(wrap(code))).toBe(code);
        expect(codeIn(`100% yours: <${wrap(code)}>`)).toBe(code);
      }),
      { numRuns: 500 },
    );
  });

  test('gives no other when its own is cut off', () => {
    fc.assert(
      fc.property(anyCode, fc.nat(7), anyWrapping, (code, length, wrap) => {
        expect(codeIn(wrap(code.slice(0, length)))).toBe('');
      }),
    );
  });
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
