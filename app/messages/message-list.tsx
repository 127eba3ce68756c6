import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { dayHeading } from '@/components/format';
import { MessageBubble } from '@/components/messages/MessageBubble';
import { LoadMore } from '@/components/ui/LoadMore';
import { Text } from '@/components/ui/Text';
import type { ThreadRow } from '@/domain/chat/thread';
import { localDate } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';
import type { Paging } from '@/hooks/usePaging';
import { MessagePhoto } from './message-photo';

// A reply scrolls into view only for a driver who is not reading further back.
const FOLLOW_NEWEST = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  /** Newest first. */
  rows: ThreadRow[];
  contactName: string;
  older: Paging | null;
}

export function MessageList({ rows, contactName, older }: MessageListProps): ReactElement {
  const list = useRef<FlatList<ThreadRow>>(null);
  const now = useNow();
  const lastWritten = rows.find(({ mine }) => mine)?.key;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [lastWritten]);

  function opensDay({ at }: ThreadRow, index: number): boolean {
    const before = rows[index + 1];
    return !before || localDate(before.at) !== localDate(at);
  }

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={rows}
      renderItem={({ item: row, index }) => (
        <View className="py-1">
          {opensDay(row, index) && (
            <Text variant="label" className="pb-3 pt-2 text-center">
              {dayHeading(row.at, now)}
            </Text>
          )}
          <MessageBubble
            row={row}
            contactName={contactName}
            photo={row.photo ? <MessagePhoto photoId={row.photo} /> : null}
          />
        </View>
      )}
      ListFooterComponent={older && <LoadMore label="Earlier messages" {...older} />}
      onEndReached={older?.error ? undefined : older?.load}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 10 }}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
    />
  );
}
