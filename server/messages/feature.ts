import { Router } from 'express';
import type { Dependencies, Feature } from '@/server/feature';

export function messagesFeature(_dependencies: Dependencies): Feature {
  return { router: Router() };
}
