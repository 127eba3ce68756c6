import type { IconName } from '@/components/ui/Icon';
import type { KegEventKind } from '@/domain/model';
import { isRepeat } from '@/domain/work/scanLog';
import type { ScanResult } from '@/domain/work/scanResult';
import type { Colour } from '@/theme/palette';

interface KindLook {
  name: string;
  icon: IconName;
  colour: Colour;
}

export const kindLooks: Record<KegEventKind, KindLook> = {
  load: { name: 'Load', icon: 'arrow-up-circle', colour: 'primary' },
  deliver: { name: 'Deliver', icon: 'arrow-down-circle', colour: 'primary' },
  collect: { name: 'Collect', icon: 'arrow-up-circle', colour: 'good' },
  unload: { name: 'Unload', icon: 'arrow-down-circle', colour: 'good' },
};

interface ResultLook {
  icon: IconName;
  fill: string;
  frame: string;
}

export function resultLook(result: ScanResult): ResultLook {
  if (result.accepted) return { icon: 'checkmark-circle', fill: 'bg-good', frame: 'border-good' };
  if (isRepeat(result)) return { icon: 'repeat', fill: 'bg-waiting', frame: 'border-waiting' };
  return { icon: 'close-circle', fill: 'bg-alarm', frame: 'border-alarm' };
}
