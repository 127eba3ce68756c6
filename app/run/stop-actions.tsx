import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Stop, StopStatus } from '@/domain/model';
import type { RunView } from '@/domain/work/view';
import { useRunControls } from '@/hooks/useRunControls';
import { RunActions } from './run-actions';
import { RunRefusalDialog } from './run-refusal-dialog';

interface StopActionsProps {
  stop: Stop;
  run: RunView;
  onArrive: () => void;
  onConfirm: () => void;
  onBackToRun: () => void;
}

/** Stop's pinned buttons. The bright one is always what the driver does next. */
export function StopActions({
  stop,
  run,
  onArrive,
  onConfirm,
  onBackToRun,
}: StopActionsProps): ReactElement {
  const navigation = useNavigation();
  const controls = useRunControls();
  const next: Record<StopStatus, ButtonProps> = {
    pending: { label: 'Arrived', icon: 'location', onPress: onArrive },
    arrived: { label: 'Confirm stop', icon: 'checkmark', onPress: onConfirm },
    problem: { label: 'Reopen stop', icon: 'refresh', onPress: onArrive },
    skipped: { label: 'Reopen stop', icon: 'refresh', onPress: onArrive },
    completed: { label: 'Back to run', icon: 'list', onPress: onBackToRun },
  };

  if (run.status === 'planned' || run.status === 'paused') {
    return (
      <>
        <RunActions run={run} onAct={(action) => controls.act(action, run.id)} />
        <RunRefusalDialog controls={controls} />
      </>
    );
  }
  if (run.status !== 'active') return <Button {...next.completed} className="grow" />;
  return (
    <>
      <Button
        variant="outline"
        icon="warning"
        label="Log problem"
        onPress={() => navigation.navigate('LogProblem', { stopId: stop.id })}
        className="grow"
      />
      <Button {...next[stop.status]} className="grow" />
    </>
  );
}
