import { ApiError } from '@/server/http/apiError';

export interface Account {
  id: string;
  dairyId: string | null;
  active: boolean;
}

/** The one test of whether an account may use the app: at sign-in, and on every request after. */
export function admit(account: Account | undefined): Account {
  if (!account) throw new ApiError('session_expired');
  if (!account.active) throw new ApiError('account_not_active');
  if (!account.dairyId) throw new ApiError('no_dairy');
  return account;
}
