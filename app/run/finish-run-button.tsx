import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StopLinks } from '@/components/run/StopLinks';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { isMissed } from '@/domain/work/stopRules';
import type { RunView } from '@/domain/work/view';

interface FinishRunButtonProps {
  run: RunView;
  onFinish: () => void;
}

/** Asks first only when finishing would close a stop that never got its milk. */
export function FinishRunButton({ run, onFinish }: FinishRunButtonProps): ReactElement {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const ready = run.openStops.length === 0;
  const missed = run.stops.filter(isMissed);

  function openStop(stopId: string): void {
    setAsking(false);
    navigation.navigate('Stop', { stopId });
  }

  function finish(): void {
    setAsking(false);
    onFinish();
  }

  return (
    <>
      <Button
        variant={ready ? 'primary' : 'outline'}
        icon="flag"
        label="Finish run"
        onPress={ready && missed.length > 0 ? () => setAsking(true) : finish}
        className="grow"
      />
      <Dialog
        visible={asking}
        title="Finish without these stops?"
        message="Once the run is finished, you can’t go back to them."
        onClose={() => setAsking(false)}
        actions={
          <>
            <Button label="Finish anyway" onPress={finish} />
            <Button variant="outline" label="Not yet" onPress={() => setAsking(false)} />
          </>
        }
      >
        <StopLinks stops={missed} onOpen={openStop} />
      </Dialog>
    </>
  );
}
