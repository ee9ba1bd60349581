import { z } from 'zod';
import { requiredText } from '../field-schemas.ts';
import { TEXT_LIMITS } from '../limits.ts';

export const FORMER_MEMBER = 'Former member';
export const INVITE_CODE_LENGTH = 6;
/** Leaves out 0, 1, I, L and O, which are easy to mistake for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const displayNameSchema = requiredText('Name', TEXT_LIMITS.displayName);
export const householdNameSchema = requiredText('Household name', TEXT_LIMITS.householdName);

export const inviteCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\-‐-―]/g, '').toUpperCase())
  .refine((code) => /^[A-Z0-9]{6}$/.test(code), 'An invite code has 6 letters and digits');

export function groupInviteCode(code: string): string {
  return `${code.slice(0, 3)}-${code.slice(3)}`;
}
