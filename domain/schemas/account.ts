import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { countCodePoints, createTextSchema, idSchema, timestampSchema } from './common';

export const USER_ROLES = ['member', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.org';
const MAX_EMAIL_LENGTH = 254;
const MAX_SECRET_LENGTH = 1024;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email);

const displayNameSchema = createTextSchema('Name', TEXT_LIMITS.displayName);

export const newPasswordSchema = z.string().refine((password) => {
  const length = countCodePoints(password);
  return length >= TEXT_LIMITS.password.min && length <= TEXT_LIMITS.password.max;
}, `Password needs ${TEXT_LIMITS.password.min} to ${TEXT_LIMITS.password.max} characters`);

const presentedPasswordSchema = z.string().min(1, 'Enter your password').max(MAX_SECRET_LENGTH);

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1, 'Enter the code from the e-mail')
  .max(MAX_SECRET_LENGTH);

/** Only ever sent to the member it describes, since it holds the address. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(USER_ROLES),
  hasPassword: z.boolean(),
  suspended: z.boolean(),
  deleted: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const linkRequestSchema = z.object({ email: emailSchema });

export const redeemRequestSchema = z
  .object({
    token: z.string().min(1).max(MAX_SECRET_LENGTH).optional(),
    email: emailSchema.optional(),
    code: signInCodeSchema.optional(),
    displayName: displayNameSchema.optional(),
  })
  .refine((request) => request.token ?? (request.email && request.code), {
    path: ['token'],
    message: 'Give either token, or email and code',
  });
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: presentedPasswordSchema,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const passwordUpdateSchema = z.object({
  password: newPasswordSchema,
  currentPassword: presentedPasswordSchema.optional(),
});
export type PasswordUpdate = z.infer<typeof passwordUpdateSchema>;

export const accountUpdateSchema = z.object({ displayName: displayNameSchema });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const accountDeleteQuerySchema = z.object({
  deleteComments: z.stringbool().prefault('false'),
});

export const blockedMemberSchema = z.object({ userId: idSchema, displayName: z.string() });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

/** GET /about: the settings of this server that the app shows. */
export const aboutSchema = z.object({ contactEmail: z.string().nullable() });
export type About = z.infer<typeof aboutSchema>;
