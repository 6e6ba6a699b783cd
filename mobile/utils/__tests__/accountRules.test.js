import * as fc from 'fast-check';
import * as v from 'valibot';

import { displayNameSchema, emailSchema, parseCodeInput } from '../accountRules.js';

test('an email address is trimmed and lowercased', () => {
  expect(v.parse(emailSchema, " O'Neil+Cube@Example.COM ")).toBe("o'neil+cube@example.com");
});

test.each(['', 'robin', 'robin@example', 'ro bin@example.com', `${'a'.repeat(250)}@b.co`])(
  'the email address %j is invalid',
  (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  },
);

test.each([
  ['  Ada   L ', 'Ada L'],
  ['E\u0301lodie', 'Élodie'],
  ['हिन्दी', 'हिन्दी'],
  ['𠮷'.repeat(20), '𠮷'.repeat(20)],
])('the name %j is accepted as %j', (text, expectedName) => {
  expect(v.parse(displayNameSchema, text)).toBe(expectedName);
});

test.each([' ab ', 'a'.repeat(21), 'Robin!', 'Robin🙂', '\u3164\u3164\u3164'])(
  'the name %j is invalid',
  (text) => {
    expect(v.is(displayNameSchema, text)).toBe(false);
  },
);

test.each([
  ['a typed digit is appended', '123', '12', '123'],
  ['a deletion removes a digit', '12345', '123456', '12345'],
  ['a letter is ignored', '12a', '12', '12'],
  ['a pasted code may contain a space', ' 012 345', '', '012345'],
  ['a pasted sentence yields its code', 'Your 6-digit code is 012345.', '', '012345'],
  ['a number before a pasted code is ignored', '10 Jan 2027\n012345', '', '012345'],
  ['a pasted code replaces typed digits', '99012345', '99', '012345'],
  ['a digit after a complete code starts a new one', '1234567', '123456', '7'],
])('in the code field, %s', (description, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test('the code field never holds more than six digits or anything else', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,6}$/), fc.string(), (previousCode, addedText) => {
      expect(parseCodeInput(previousCode + addedText, previousCode)).toMatch(/^\d{0,6}$/);
    }),
  );
});
