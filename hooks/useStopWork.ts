import { useDriver } from '@/contexts/DriverContext';
import type { StopView } from '@/domain/work/view';
import { useLive } from './useLive';
import { useStopDraft } from './useStopDraft';
import { useSubmit } from './useSubmit';

interface StopWorkModel {
  /** With the venue's contact, once it is on the phone. */
  conversationId: string | undefined;
  silent: boolean;
  /** Why the last arrival or undo was not saved. */
  error: string | null;
  setSilent: (silent: boolean) => void;
  arrive: () => void;
  undo: (eventId: string) => void;
  clearError: () => void;
  refresh: () => Promise<void>;
}

export function useStopWork(stop: StopView): StopWorkModel {
  const { chat, work } = useDriver();
  const conversationId = useLive(
    chat.conversations,
    (all) => all?.find(({ contactId }) => contactId === stop.venue.contactId)?.id,
  );
  const [draft, changeDraft] = useStopDraft(stop);
  const { submit, error, clearError } = useSubmit();
  return {
    conversationId,
    silent: draft.silent,
    error,
    setSilent: (silent) => changeDraft({ silent }),
    arrive: () => submit({ action: 'arrive', stopId: stop.id }),
    undo: (eventId) => submit({ action: 'undo', eventId }),
    clearError,
    refresh: work.retryNow,
  };
}
