import { z } from 'zod';
import { idSchema, localeSchema } from './common';

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 200;

export const studentSchema = z.object({
  id: idSchema,
  studentNo: z.string(),
  fullName: z.string(),
  faculty: z.string(),
  group: z.string(),
  subgroup: z.string().nullable(),
  /** Empty until the office has uploaded a photo. */
  photoUrl: z.string(),
  locale: localeSchema,
});
export type Student = z.infer<typeof studentSchema>;

const typedPasswordSchema = z.string().min(1).max(PASSWORD_MAX_LENGTH);
export const newPasswordSchema = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);

export const loginSchema = z.object({
  login: z.string().trim().min(1).max(100),
  password: typedPasswordSchema,
});
export type Login = z.infer<typeof loginSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ student: studentSchema });
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileChangeSchema = z.object({ locale: localeSchema });
