import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSwitchPress } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';

interface TorchButtonProps {
  on: boolean;
  onChange: (on: boolean) => void;
  className?: string;
}

/** Sits over a camera's picture. */
export function TorchButton({ on, onChange, className = '' }: TorchButtonProps): ReactElement {
  const press = useSwitchPress(() => onChange(!on));
  return (
    <Pressable
      role="switch"
      aria-label="Torch"
      aria-checked={on}
      {...press}
      className={`h-14 w-14 items-center justify-center rounded-full active:opacity-60 ${on ? 'bg-waiting' : 'bg-scrim/60'} ${className}`}
    >
      <Icon
        name={on ? 'flashlight' : 'flashlight-outline'}
        size={24}
        colour={on ? 'page' : 'ink'}
      />
    </Pressable>
  );
}
