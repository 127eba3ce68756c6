import type { Tokens } from '@/domain/auth';
import type { SecretStore } from '@/services/device/types';

const KEY = 'kegaroo.tokens';

/** Tokens are stored with their driver, so that one's queue can never go up under another's name. */
export interface TokenVault {
  read(driverId: string): Promise<Tokens | null>;
  write(driverId: string, tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export function createTokenVault(secrets: SecretStore): TokenVault {
  return {
    async read(driverId) {
      const stored: Record<string, Tokens> = JSON.parse((await secrets.read(KEY)) ?? '{}');
      return stored[driverId] ?? null;
    },
    write: (driverId, tokens) => secrets.write(KEY, JSON.stringify({ [driverId]: tokens })),
    clear: () => secrets.remove(KEY),
  };
}
