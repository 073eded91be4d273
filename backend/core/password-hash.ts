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

/** A repetition, such as "passwordpassword", is judged by the unit that it repeats. */
export async function isCommonPassword(password: string): Promise<boolean> {
  // Loaded on first use: the list is large, and few processes need it.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const unit = password.toLowerCase().replace(REPEATED_UNIT_PATTERN, '$1');
  return unit.length < MIN_REPEATED_UNIT_LENGTH || dictionary['passwords-common'].includes(unit);
}
