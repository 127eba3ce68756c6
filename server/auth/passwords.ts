import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose a letter such as é.
const canonical = (password: string): string => password.normalize('NFKC');

/** Argon2id, with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password), { memoryCost: 19 * 1024, timeCost: 2 });
}

/** Does the same work with no hash to check, so that timing does not tell which emails exist. */
export async function passwordMatches(password: string, storedHash?: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, canonical(password));
  await hashPassword(password);
  return false;
}
