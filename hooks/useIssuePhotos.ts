import { useDriver } from '@/contexts/DriverContext';
import type { PhotoView } from '@/domain/photos/view';
import { useLive } from './useLive';

interface IssuePhotos {
  photos: PhotoView[];
  /** For a problem that the driver leaves unsaved. It does nothing once the problem is saved. */
  discard: () => Promise<unknown>;
}

export function useIssuePhotos(issueId: string): IssuePhotos {
  const service = useDriver().photos;
  const all = useLive(service.all);
  const photos = all.filter(({ target }) => target.kind === 'issue' && target.issueId === issueId);
  return { photos, discard: () => service.discardForIssue(issueId) };
}
