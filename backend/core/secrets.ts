import { createHash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@ferngate/domain/limits';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
