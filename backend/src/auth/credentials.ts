import { displayNameSchema } from '@couples/domain';
import bcrypt from 'bcrypt';
import { z } from 'zod';

const BCRYPT_COST = 11;
/** bcrypt ignores whatever follows. */
const PASSWORD_MAX_BYTES = 72;
export const PASSWORD_MIN_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => email.length <= 254 && z.regexes.html5Email.test(email), 'Enter a valid email address');

// Keyboards differ in how they compose accents.
const passwordSchema = z
  .string()
  .normalize('NFC')
  .refine(
    (password) => Buffer.byteLength(password) <= PASSWORD_MAX_BYTES,
    `Password is too long: use at most ${PASSWORD_MAX_BYTES} plain characters`,
  );

export const signInFormSchema = z.discriminatedUnion('intent', [
  z.object({ intent: z.literal('signin'), email: emailSchema, password: passwordSchema }),
  z.object({
    intent: z.literal('create'),
    displayName: displayNameSchema,
    email: emailSchema,
    password: passwordSchema.refine(
      (password) => password.length >= PASSWORD_MIN_LENGTH,
      `Password needs at least ${PASSWORD_MIN_LENGTH} characters`,
    ),
  }),
]);

export type SignInForm = z.infer<typeof signInFormSchema>;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  // An unknown email takes as long as a wrong password.
  await hashPassword(password);
  return false;
}
