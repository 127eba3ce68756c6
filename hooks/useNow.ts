import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { hasNewDownload } from '@/domain/work/view';

const TICK_MS = 10_000;

/** The corrected time, kept fresh while this screen is in front. */
export function useNow(): Date {
  const { clock, device } = useAppServices();
  const { work } = useDriver();
  const [now, setNow] = useState(clock.now);
  useFocusEffect(
    useCallback(() => {
      const tick = (): void => setNow(clock.now());
      tick();
      const timer = setInterval(tick, TICK_MS);
      const subscriptions = [
        device.activity.onForeground(tick),
        // A download may have corrected the clock.
        work.view.subscribe((view, before) => hasNewDownload(view, before) && tick()),
      ];
      return () => {
        clearInterval(timer);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    }, [clock, device, work]),
  );
  return now;
}
