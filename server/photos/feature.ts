import { Router } from 'express';
import type { Dependencies, Feature } from '@/server/feature';

export function photosFeature(_dependencies: Dependencies): Feature {
  return { router: Router() };
}
