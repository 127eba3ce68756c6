import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
  className = '',
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={`items-center gap-2 rounded-3xl border border-dashed border-control bg-card px-5 py-7 ${className}`}
    >
      <Icon name={icon} size={44} colour="muted" />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" className="text-center">
        {message}
      </Text>
      {children ? <View className="gap-2.5 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
