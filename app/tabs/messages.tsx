import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';
import { ConversationCard } from '@/components/messages/ConversationCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { TextField } from '@/components/ui/TextField';
import { useBusy } from '@/hooks/useBusy';
import { useInbox } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';

export function MessagesTab({ navigation }: TabProps<'Messages'>): ReactElement {
  const { rows, drafts, error, searchable, query, setQuery, refresh } = useInbox();
  const [retrying, run] = useBusy();
  const now = useNow();

  function withoutRows(): ReactElement {
    if (query) {
      return (
        <EmptyState icon="search" title="Nobody matches" message="Try a name or a venue.">
          <Button variant="outline" label="Clear search" onPress={() => setQuery('')} />
        </EmptyState>
      );
    }
    if (rows) {
      return (
        <EmptyState
          icon="chatbubbles"
          title="Nobody to message yet"
          message="Your dairy team and the contacts on your runs will show here."
        />
      );
    }
    if (!error) return <Loading label="Getting your messages" />;
    return (
      <EmptyState icon="cloud-offline" title="Messages aren’t downloaded yet" message={error}>
        <Button icon="refresh" label="Try again" busy={retrying} onPress={() => run(refresh)} />
      </EmptyState>
    );
  }

  return (
    <Screen title="Messages" body="fixed">
      {searchable && (
        <View className="px-4 pb-1 pt-3">
          <TextField
            hideLabel
            label="Search contacts"
            placeholder="Search by name or venue"
            icon="search"
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={rows}
        extraData={drafts}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item: row }) => (
          <ConversationCard
            row={row}
            draft={drafts[row.conversation.id]}
            now={now}
            onPress={() => navigation.navigate('Thread', { conversationId: row.conversation.id })}
          />
        )}
        ListEmptyComponent={withoutRows()}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
      />
    </Screen>
  );
}
