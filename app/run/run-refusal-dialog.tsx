import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StopLinks } from '@/components/run/StopLinks';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDriver } from '@/contexts/DriverContext';
import { useLive } from '@/hooks/useLive';
import type { RunControls } from '@/hooks/useRunControls';

/** Why a Start, Pause or Finish was refused, with a way to whatever stands in its way. */
export function RunRefusalDialog({ controls }: { controls: RunControls }): ReactElement | null {
  const navigation = useNavigation();
  const activeRun = useLive(useDriver().work.view, (view) => view.activeRun);
  const { refused, acknowledge } = controls;
  if (!refused) return null;

  function openStop(stopId: string): void {
    acknowledge();
    navigation.navigate('Stop', { stopId });
  }

  function openRun(runId: string): void {
    acknowledge();
    navigation.navigate('RunDetail', { runId });
  }

  return (
    <Dialog
      visible
      title={`Can’t ${refused.action} this run`}
      message={refused.message}
      onClose={acknowledge}
      actions={
        <>
          {activeRun && refused.error === 'another_run_active' && (
            <Button label="Go to the active run" onPress={() => openRun(activeRun.id)} />
          )}
          <Button variant="outline" label="Close" onPress={acknowledge} />
        </>
      }
    >
      {activeRun && refused.error === 'stops_remaining' && (
        <StopLinks stops={activeRun.openStops} onOpen={openStop} />
      )}
    </Dialog>
  );
}
