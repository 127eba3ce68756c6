import { useDriver } from '@/contexts/DriverContext';
import { useLive } from './useLive';

/** The id of the driver's conversation with this contact, once it is on the phone. */
export function useConversationWith(contactId: string | null | undefined): string | null {
  return useLive(
    useDriver().chat.conversations,
    (all) => all?.find((conversation) => conversation.contactId === contactId)?.id ?? null,
  );
}
