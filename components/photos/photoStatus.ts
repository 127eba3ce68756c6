import type { IconName } from '@/components/ui/Icon';
import type { PhotoState } from '@/domain/photos/view';
import type { Tone } from '@/theme/tones';

export const photoStatuses: Record<PhotoState, { label: string; icon: IconName; tone: Tone }> = {
  waiting: { label: 'Waiting', icon: 'time', tone: 'waiting' },
  uploading: { label: 'Uploading', icon: 'cloud-upload', tone: 'primary' },
  uploaded: { label: 'Uploaded', icon: 'checkmark-circle', tone: 'good' },
  rejected: { label: 'Rejected', icon: 'alert-circle', tone: 'bad' },
};
