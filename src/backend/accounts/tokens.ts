import {createHash, randomBytes} from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url, which is also how PKCE derives its challenge. */
export function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
