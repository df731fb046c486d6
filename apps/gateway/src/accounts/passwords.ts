import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Node has four threads for hashing, files and compression. The start of a shift must not take them all. */
export const hashesAtOnce = 2;
const inTurn = pLimit(hashesAtOnce);

/** Argon2id with the library's defaults, 19 MiB and two passes. Keyboards compose the same letters differently. */
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize('NFKC')));

/** Takes as long when there is no account, so that timing does not tell which codes exist. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
