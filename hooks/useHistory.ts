import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { hasNewDownload } from '@/domain/work/view';
import { hasWorkWaiting, type HistoryState } from '@/services/history/historyService';
import { useLive } from './useLive';
import { usePaging, type Paging } from './usePaging';

interface HistoryModel extends HistoryState {
  /** Some of the driver's work has yet to reach the server, so the figures leave it out. */
  workWaiting: boolean;
  refresh: () => Promise<void>;
  /** Null after the last page. */
  more: Paging | null;
}

export function useHistory(): HistoryModel {
  const { history: service, work } = useDriver();
  const { device } = useAppServices();
  const focused = useIsFocused();
  const { history, error } = useLive(service.state);
  const workWaiting = useLive(work.view, hasWorkWaiting);
  const more = usePaging(service.loadMore);

  useEffect(() => {
    if (!focused) return;
    const refresh = (): void => void service.refresh();
    const subscriptions = [
      device.activity.onForeground(refresh),
      work.view.subscribe((view, before) => {
        const backInTouch = service.state.getState().error && hasNewDownload(view, before);
        if (backInTouch || (hasWorkWaiting(before) && !hasWorkWaiting(view))) refresh();
      }),
    ];
    refresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [device, focused, service, work]);

  return {
    history,
    error,
    workWaiting,
    refresh: service.refresh,
    more: history?.nextBefore ? more : null,
  };
}
