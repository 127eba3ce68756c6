import { useAppServices } from '@/contexts/AppServicesContext';
import { useLive } from './useLive';

export function useOnline(): boolean {
  return useLive(useAppServices().online);
}
