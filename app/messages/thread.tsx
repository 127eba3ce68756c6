import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { workplaceOf } from '@/domain/chat/inbox';
import { useThread } from '@/hooks/useThread';
import { MessageList } from './message-list';
import { ThreadSendBox } from './thread-send-box';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { conversationId } = route.params;
  const { conversation, rows, behind, error, refresh, older } = useThread(conversationId);

  if (!conversation) {
    return (
      <Screen title="Messages">
        <EmptyState
          icon="chatbubbles"
          title="You can’t message this contact"
          message="They are no longer on your runs. Go back to see who is."
        />
      </Screen>
    );
  }

  const { name } = conversation.contact;
  return (
    <Screen
      title={name}
      subtitle={workplaceOf(conversation)}
      body="fixed"
      actions={<ThreadSendBox conversationId={conversationId} />}
    >
      {behind && error && (
        <Banner
          message="The latest messages aren’t downloaded yet."
          action={{ label: 'Try again', onPress: refresh }}
          className="mx-4 mt-3"
        />
      )}
      {rows.length > 0 && <MessageList rows={rows} contactName={name} older={older} />}
      {rows.length === 0 && behind && !error && <Loading label="Getting your messages" />}
      {rows.length === 0 && !behind && (
        <ScrollArea contentClassName="p-4">
          <EmptyState
            icon="chatbubble-ellipses"
            title="No messages yet"
            message={`Write to ${name} below. With no signal, it goes as soon as you have some.`}
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
