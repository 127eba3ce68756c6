import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useDriver } from '@/contexts/DriverContext';
import type { RunView } from '@/domain/work/view';
import { useLive } from '@/hooks/useLive';
import type { RunAction } from '@/hooks/useRunControls';
import { FinishRunButton } from './finish-run-button';

interface RunActionsProps {
  run: RunView;
  onAct: (action: RunAction) => void;
}

/** Run Detail's pinned buttons. The bright one is always what the driver does next. */
export function RunActions({ run, onAct }: RunActionsProps): ReactElement {
  const navigation = useNavigation();
  switch (run.status) {
    case 'planned':
      return (
        <Button icon="play" label="Start run" onPress={() => onAct('start')} className="grow" />
      );
    case 'paused':
      return (
        <Button icon="play" label="Resume run" onPress={() => onAct('start')} className="grow" />
      );
    case 'active':
      return (
        <>
          <Button
            variant="outline"
            icon="pause"
            label="Pause"
            onPress={() => onAct('pause')}
            className="min-w-28"
          />
          {run.openStops.length > 0 ? (
            <Button
              icon="navigate"
              label="Navigate"
              onPress={() => navigation.navigate('Navigate', { runId: run.id })}
              className="grow"
            />
          ) : (
            <FinishRunButton run={run} onFinish={() => onAct('finish')} />
          )}
        </>
      );
    default:
      return <AfterRunActions runId={run.id} />;
  }
}

function AfterRunActions({ runId }: { runId: string }): ReactElement {
  const navigation = useNavigation();
  const hasEmpties = useLive(useDriver().work.view, ({ van }) => van.empty.length > 0);
  return (
    <>
      <Button
        variant={hasEmpties ? 'outline' : 'primary'}
        label="Back to Today"
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
        className="grow"
      />
      <Button
        variant={hasEmpties ? 'primary' : 'outline'}
        icon="qr-code"
        label="Unload"
        onPress={() => navigation.navigate('Scanner', { runId, stopId: null, kind: 'unload' })}
        className="grow"
      />
    </>
  );
}
