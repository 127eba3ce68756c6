import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Contact } from '@/domain/model';

interface ContactRowProps {
  contact: Contact;
  onMessage?: () => void;
}

export function ContactRow({ contact, onMessage }: ContactRowProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5">
      <Avatar size="small" name={contact.name} url={contact.avatarUrl} />
      <View className="flex-1">
        <Text numberOfLines={2}>{contact.name}</Text>
        <Text variant="caption">Venue contact</Text>
      </View>
      {onMessage && (
        <Button compact variant="outline" icon="chatbubble" label="Message" onPress={onMessage} />
      )}
    </View>
  );
}
