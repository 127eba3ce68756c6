import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { UnsyncedRow } from '@/components/sync/UnsyncedRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSyncSheet } from '@/hooks/useSyncSheet';

export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { online, waiting, rejected, retrying, retried, error, retry, dismiss } = useSyncSheet();
  const sections = [
    { key: 'Rejected', data: rejected },
    { key: 'Waiting to send', data: waiting },
  ].filter(({ data }) => data.length > 0);
  const noSignal = `${retried ? 'Still no' : 'No'} signal. Kegaroo keeps trying by itself.`;

  const actions = (
    <>
      {error && <Banner tone="bad" message={error} />}
      {waiting.length > 0 && (
        <>
          <Text role="status" variant="detail" className="text-center">
            {online ? 'Saved on this phone, and on its way.' : noSignal}
          </Text>
          <Button icon="refresh" label="Retry" busy={retrying} onPress={retry} />
        </>
      )}
      {rejected.length > 1 && (
        <Button compact variant="outline" label="Dismiss all" onPress={() => dismiss(rejected)} />
      )}
    </>
  );

  return (
    <Sheet title="Sync" scroll={false} onClose={onClose} actions={actions}>
      <SectionList
        tabIndex={0}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: 20 }}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        sections={sections}
        keyExtractor={({ lane, id }) => `${lane} ${id}`}
        renderSectionHeader={({ section }) => (
          <Text variant="label" className="pt-3">
            {section.key} · {section.data.length}
          </Text>
        )}
        renderItem={({ item }) => <UnsyncedRow item={item} onDismiss={() => dismiss([item])} />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            title="Everything is synced"
            message="Nothing is waiting on this phone."
          />
        }
      />
    </Sheet>
  );
}
