import { InviteBatchForm, SignUpForm } from '../src/generated/forms';
import { readField } from '../src/utils/formRules';

test.each([
  'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u3000ana＠example。com',
  '\u200e ana@example.com',
  'a\u00adna@example.com\ufe0f\u3164',
])('%j is read as a plain email', (typed) => {
  expect(readField(SignUpForm.email, typed)).toEqual({
    value: 'ana@example.com',
  });
});

test('full-width digits are a number, and a password stays as typed', () => {
  const password = ' ｓｉｌｋ１２３４';
  expect(readField(InviteBatchForm.count, '２５')).toEqual({ value: 25 });
  expect(readField(SignUpForm.password, password)).toEqual({ value: password });
});
