import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ThreadRow } from '@/domain/chat/thread';
import { tones } from '@/theme/tones';

const STATE_LOOKS = {
  queued: { label: 'Sending', icon: 'time', colour: 'waiting', tone: 'waiting' },
  sent: { label: 'Sent', icon: 'checkmark', colour: 'muted', tone: 'primary' },
  failed: { label: 'Not sent', icon: 'alert-circle', colour: 'bad', tone: 'bad' },
} as const;

interface MessageBubbleProps {
  row: ThreadRow;
  contactName: string;
  photo?: ReactNode;
}

export function MessageBubble({ row, contactName, photo }: MessageBubbleProps): ReactElement {
  const { mine, body, at, failReason } = row;
  const { label, icon, colour, tone } = STATE_LOOKS[row.state];
  const side = mine
    ? `self-end rounded-br-md ${tones[tone].tint}`
    : 'self-start rounded-bl-md border-line bg-card';
  return (
    <View
      role="group"
      aria-label={mine ? 'From you' : `From ${contactName}`}
      className={`max-w-[85%] gap-1 rounded-[20px] border px-3.5 py-2.5 ${side}`}
    >
      {photo}
      {body ? <Text selectable>{body}</Text> : null}
      <View className={`flex-row flex-wrap items-center gap-1 ${mine ? 'justify-end' : ''}`}>
        <Text variant="caption" className="pr-1">
          {timeOfDay(at)}
        </Text>
        {mine && (
          <>
            <Icon name={icon} size={14} colour={colour} />
            <Text variant="tag" colour={colour}>
              {label}
            </Text>
          </>
        )}
      </View>
      {failReason ? (
        <Text variant="detail" colour="bad">
          {failReason}
        </Text>
      ) : null}
    </View>
  );
}
