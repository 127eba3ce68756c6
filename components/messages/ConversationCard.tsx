import type { ReactElement } from 'react';
import { View } from 'react-native';
import { badgeCount, shortWhen } from '@/components/format';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { workplaceOf, type InboxRow } from '@/domain/chat/inbox';
import type { Colour } from '@/theme/palette';

const OWN_LOOKS = {
  sent: { prefix: 'You', colour: 'soft' },
  queued: { prefix: 'Sending', colour: 'waiting' },
  failed: { prefix: 'Not sent', colour: 'bad' },
} as const;

function previewOf({ last, unread }: InboxRow, draft = ''): { text: string; colour: Colour } {
  if (draft.trim() && unread === 0) return { text: `Draft: ${draft.trim()}`, colour: 'primary' };
  if (!last) return { text: 'No messages yet', colour: 'muted' };
  const body = last.body || 'Photo';
  if (!last.mine) return { text: body, colour: unread > 0 ? 'ink' : 'soft' };
  const { prefix, colour } = OWN_LOOKS[last.state];
  return { text: `${prefix}: ${body}`, colour };
}

interface ConversationCardProps {
  row: InboxRow;
  draft?: string;
  now: Date;
  onPress: () => void;
}

export function ConversationCard({
  row,
  draft,
  now,
  onPress,
}: ConversationCardProps): ReactElement {
  const { conversation, last, unread } = row;
  const { name, avatarUrl } = conversation.contact;
  const workplace = workplaceOf(conversation);
  const preview = previewOf(row, draft);
  const when = last && shortWhen(last.at, now);

  return (
    <Card
      tone={unread > 0 ? 'primary' : 'neutral'}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <Avatar name={name} url={avatarUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {when && <Text variant="caption">{when}</Text>}
        </View>
        <Text variant="caption" numberOfLines={1}>
          {workplace}
        </Text>
        <View className="flex-row items-center gap-2 pt-1">
          <Text variant="detail" colour={preview.colour} numberOfLines={1} className="flex-1">
            {preview.text.replace(/\s+/g, ' ')}
          </Text>
          {unread > 0 && (
            <View className="rounded-full bg-primary px-2 py-0.5">
              <Text variant="tag" colour="page">
                {badgeCount(unread)} new
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
