import * as v from 'valibot';

export const CODE_LENGTH = 6;
export const CODE_REQUEST_INTERVAL_MS = 60_000;
export const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 20;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const NAME_PATTERN = /^(\p{L}[\p{Mn}\p{Mc}]*|\p{Nd}| )*$/u;
/** Unicode classifies some invisible characters (U+3164) and an emoji (U+2139) as letters. */
const FORBIDDEN_NAME_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Extended_Pictographic}]/u;

/** Six digits, whole or in two halves, that are not part of a longer number. */
const WHOLE_CODE_PATTERN = /(?<!\p{Nd})\p{Nd}{3}[\s-]?\p{Nd}{3}(?!\p{Nd})/u;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, EMAIL_MESSAGE),
);

export const codeSchema = v.pipe(
  v.string(),
  v.transform(extractDigits),
  v.length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`),
);

export const displayNameSchema = v.pipe(
  v.string(),
  v.transform(normalizeName),
  v.check(
    (name) => NAME_PATTERN.test(name) && !FORBIDDEN_NAME_PATTERN.test(name),
    'Use only letters, digits and spaces.',
  ),
  v.check(
    (name) => getNameLength(name) >= MIN_NAME_LENGTH,
    `Use at least ${MIN_NAME_LENGTH} characters.`,
  ),
  v.check(
    (name) => getNameLength(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
);

export function normalizeName(text) {
  return text
    .normalize('NFC')
    .replace(/\p{Zs}+/gu, ' ')
    .trim();
}

/** Counts code points, as the server does. */
export function getNameLength(text) {
  return [...normalizeName(text)].length;
}

/** Returns whether `displayName` has the form that the server gives to a new account. */
export function isGeneratedName(displayName) {
  return /^Player \d{4}$/.test(displayName);
}

function extractDigits(text) {
  return text.replace(/\P{Nd}/gu, '');
}

/**
 * Returns the code after its field changed from `previousCode` to `text`. A pasted code replaces
 * what was typed, and a digit after a complete code starts a new one.
 */
export function parseCodeInput(text, previousCode) {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = addedText.match(WHOLE_CODE_PATTERN)?.[0];
  const restartedCode = previousCode.length === CODE_LENGTH && extractDigits(addedText);
  return extractDigits(pastedCode || restartedCode || text).slice(0, CODE_LENGTH);
}
