import { useState } from 'react';
import { z } from 'zod';
import { useAppServices } from '@/contexts/AppServicesContext';
import { credentialsSchema, type Credentials } from '@/domain/auth';
import { useBusy } from './useBusy';

interface SignInForm {
  values: Credentials;
  fieldErrors: Partial<Record<keyof Credentials, string[]>>;
  /** Why the last try failed, or why the last sign-in ended. */
  error: string | null;
  busy: boolean;
  change: (values: Partial<Credentials>) => void;
  submit: () => void;
}

export function useSignIn(): SignInForm {
  const { account } = useAppServices();
  const [values, setValues] = useState({ email: '', password: '' });
  const [submitted, setSubmitted] = useState(false);
  const [error, setError] = useState(() => account.state.getState().endedBecause);
  const [busy, run] = useBusy();
  const checked = credentialsSchema.safeParse(values);

  return {
    values,
    fieldErrors: submitted && checked.error ? z.flattenError(checked.error).fieldErrors : {},
    error,
    busy,
    change: (changed) => setValues((before) => ({ ...before, ...changed })),
    submit() {
      setSubmitted(true);
      if (!checked.success) return;
      setError(null);
      run(() => account.signIn(checked.data).then(setError));
    },
  };
}
