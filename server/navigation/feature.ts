import { Router } from 'express';
import type { Dependencies, Feature } from '@/server/feature';

export function navigationFeature(_dependencies: Dependencies): Feature {
  return { router: Router() };
}
