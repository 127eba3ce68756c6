import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollArea } from '@/components/ui/ScrollArea';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1, justifyContent: 'center' }}>
      <ScrollArea contentClassName="p-4">
        <EmptyState icon="alert-circle" title={title} message={message}>
          <Button icon="refresh" label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollArea>
    </SafeAreaView>
  );
}
