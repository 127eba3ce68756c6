import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SendBox } from '@/components/messages/SendBox';
import { useSendBox } from '@/hooks/useSendBox';

/** Apart from the thread, so that a keystroke redraws no message. */
export function ThreadSendBox({ conversationId }: { conversationId: string }): ReactElement {
  const navigation = useNavigation();
  const { text, error, change, send } = useSendBox(conversationId);
  const takePhoto = (): void =>
    navigation.navigate('PhotoCapture', { target: { kind: 'chat', conversationId } });
  return <SendBox text={text} error={error} onChange={change} onSend={send} onPhoto={takePhoto} />;
}
