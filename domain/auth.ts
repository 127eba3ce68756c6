import { z } from 'zod';
import { textField } from './fields';
import { dairySchema, driverSchema } from './model';

export const PASSWORD_MAX_LENGTH = 256;

export const credentialsSchema = z.object({
  email: textField(254).toLowerCase().min(1, 'Enter your email.'),
  password: z.string().min(1, 'Enter your password.').max(PASSWORD_MAX_LENGTH, 'That is too long.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The answer to `POST /auth/login` and `POST /auth/refresh`. */
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

/** The body of `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(256) });

/** The answer to `GET /me`. */
export const profileSchema = driverSchema.extend({ dairy: dairySchema });
export type Profile = z.infer<typeof profileSchema>;
