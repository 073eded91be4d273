import { hash, verify } from '@node-rs/argon2';

/** Argon2id. Normalised, since keyboards differ in how they encode an accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real comparison, so that timing does not reveal who has an account.
  await hashPassword(password);
  return false;
}

const REPEATED_UNIT_PATTERN = /^(.+?)\1*$/su;
const MIN_REPEATED_UNIT_LENGTH = 5;
const SEQUENCES = [
  '01234567890123456789',
  '09876543210987654321',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

function isSequence(text: string): boolean {
  return SEQUENCES.some((sequence) => sequence.includes(text));
}

/** Returns `text` itself, and each prefix of it that only a sequence follows. */
function listStems(text: string): string[] {
  const prefixes = Array.from({ length: text.length }, (_, index) => text.slice(0, index + 1));
  return prefixes.filter((prefix) => isSequence(text.slice(prefix.length)));
}

/**
 * The list omits what follows from a pattern, so a repetition ("passwordpassword") is judged by its
 * unit, and a password that ends in a sequence ("password123456") also by what precedes it.
 */
export async function isCommonPassword(password: string): Promise<boolean> {
  // Loaded on first use: the list is large, and few processes need it.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const unit = password.toLowerCase().replace(REPEATED_UNIT_PATTERN, '$1');
  if (unit.length < MIN_REPEATED_UNIT_LENGTH) return true;
  return listStems(unit).some(
    (stem) => isSequence(stem) || dictionary['passwords-common'].includes(stem)
  );
}
