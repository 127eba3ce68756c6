import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface LoadMoreProps {
  label: string;
  busy: boolean;
  error: string | null;
  load: () => void;
}

/** The end of a paged list. Scrolling to it loads a page too, so the button is mostly for a retry. */
export function LoadMore({ label, busy, error, load }: LoadMoreProps): ReactElement {
  return (
    <View className="gap-2 py-2">
      <FieldError message={error} />
      <Button compact variant="outline" label={label} busy={busy} onPress={load} />
    </View>
  );
}
