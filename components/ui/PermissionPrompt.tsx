import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface PermissionPromptProps {
  icon: IconName;
  title: string;
  message: string;
  onOpenSettings: () => void;
  /** Give this only while the system is still willing to ask. */
  ask?: { label: string; onPress: () => void };
  /** Buttons for carrying on without the permission. */
  children?: ReactNode;
  className?: string;
}

export function PermissionPrompt({
  onOpenSettings,
  ask,
  children,
  ...notice
}: PermissionPromptProps): ReactElement {
  return (
    <EmptyState {...notice}>
      {ask && <Button compact {...ask} />}
      <Button
        compact
        variant="outline"
        icon="settings"
        label="Open settings"
        onPress={onOpenSettings}
      />
      {children}
    </EmptyState>
  );
}
