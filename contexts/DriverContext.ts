import { createContext, use } from 'react';
import type { DriverServices } from '@/services/driverServices';

export const DriverContext = createContext<DriverServices | null>(null);

export function useDriver(): DriverServices {
  const driver = use(DriverContext);
  if (!driver) throw new Error('useDriver works only on the screens of a signed-in driver.');
  return driver;
}
