import type { IconName } from '@/components/ui/Icon';
import type { LaneName } from '@/domain/unsynced';

export const laneLooks: Record<LaneName, { name: string; icon: IconName }> = {
  work: { name: 'Scans and run updates', icon: 'qr-code' },
  photos: { name: 'Photos', icon: 'image' },
  messages: { name: 'Messages', icon: 'chatbubble' },
  pings: { name: 'Tracking', icon: 'location' },
};
