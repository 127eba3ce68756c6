import type { ReactElement } from 'react';

export function TrackingBanner(_: { runId: string }): ReactElement | null {
  return null;
}
