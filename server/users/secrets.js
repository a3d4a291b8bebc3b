import { hash, randomBytes, randomFillSync, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { normalizeCode } from '../../rules/access/credentials.js';

const TOKEN_PREFIXES = { session: 'vmm_s_', machine: 'vmm_m_', relay: 'vmm_r_' };
const tokenBytes = Buffer.alloc(24);

export const newToken = (kind) =>
  TOKEN_PREFIXES[kind] + randomFillSync(tokenBytes).toString('base64url');
export const isTokenOf = (kind, token) => token.startsWith(TOKEN_PREFIXES[kind]);

/** Tokens are long and random, so a fast hash is enough. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

// No 0, O, 1, I or L, which are misread on a sticker.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const codeCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
const codeGroup = () => codeCharacter() + codeCharacter() + codeCharacter() + codeCharacter();

export const newAccessCode = () => `${codeGroup()}-${codeGroup()}-${codeGroup()}`;
export const newOneTimeCode = () => `${codeGroup()}-${codeGroup()}`;
export const newPassword = () => `${newAccessCode()}-${codeGroup()}`.toLowerCase();
export const hashAccessCode = (machineId, code) => hashToken(`${machineId} ${normalizeCode(code)}`);

// One of OWASP's equal settings for scrypt. Its 16 MiB let several sign-ins run on a small server.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost);

async function hashAtCost(password, cost) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

export const hashPassword = (password) => hashAtCost(password, COST);

/** Only for one from `newPassword`. Its 79 random bits need no slow hash, so thousands are quick. */
export const hashMadePassword = (password) => hashAtCost(password, { N: 16, r: 8, p: 1 });

/** Without a stored hash, or with a quick one, it takes as long: timing reveals nobody's account. */
export async function verifyPassword(password, stored) {
  const [, N, r, p, salt, key] = stored?.split('$') ?? [];
  if (!stored || Number(N) < COST.N) await hashPassword(password);
  if (!stored) return false;
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
