import fc from 'fast-check';
import { cleanLine } from '../../src/ground/contract/text.js';
import {
  bareCode,
  displayCode,
  newCode,
} from '../../src/invites/invite-code.js';
import { networkOf } from '../../src/ground/limits/client-network.js';
import { bareHandle, profileUrlIn } from '../../src/waitlist/social-handle.js';

test('codes are eight characters from all 31 that have no look-alike', () => {
  const codes = Array.from({ length: 2000 }, newCode);
  for (const code of codes) expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(new Set(codes.join('')).size).toBe(31);
  expect(displayCode('K7MP4XQ9')).toBe('K7MP-4XQ9');
});

test('a code survives any case, spacing and dashes', () => {
  const noise = fc.constantFrom(
    '',
    ' ',
    '-',
    '–',
    '—',
    '\n',
    '\u00a0',
    '\u200b',
  );
  const keystroke = fc.tuple(noise, fc.boolean());
  fc.assert(
    fc.property(fc.array(keystroke, { minLength: 8, maxLength: 8 }), (keys) => {
      const typed = [...'K7MP4XQ9'].map(
        (char, n) => keys[n][0] + (keys[n][1] ? char.toLowerCase() : char),
      );
      expect(bareCode(typed.join(''))).toBe('K7MP4XQ9');
    }),
  );
});

test('cleaning any text is stable and leaves nothing a database refuses', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const cleaned = cleanLine(`${text}\0\ud800`);
      expect(cleanLine(cleaned)).toBe(cleaned);
      expect(cleaned.isWellFormed() && !cleaned.includes('\0')).toBe(true);
    }),
  );
});

test.each([
  'ana.wears',
  ' @ana.wears ',
  'https://www.instagram.com/ana.wears/?igsh=abc',
  'instagram.com/ana.wears',
  'https://www.tiktok.com/@ana.wears/video/1',
  'https://linkedin.com/in/ana.wears',
])('the handle in %s', (typed) => {
  expect(bareHandle(typed)).toBe('ana.wears');
});

test.each([
  ['instagram.com/ana', 'https://instagram.com/ana'],
  ['HTTPS://tiktok.com/@ana', 'https://tiktok.com/@ana'],
  ['http://example.com/ana', null],
  ['javascript://example.com/%0Aalert(1)', null],
  ['@ana', null],
])('the link kept of %s', (typed, kept) => {
  expect(profileUrlIn(typed)).toBe(kept);
});

test('an address is one network however a proxy writes it', () => {
  const forms = ['203.0.113.9', '::ffff:203.0.113.9', '203.0.113.9:5000'];
  expect(new Set(forms.map(networkOf))).toEqual(new Set(['203.0.113.9']));
  expect(networkOf('[2001:db8::1]:443')).toBe(networkOf('2001:db8::2'));
});
