import { useState, type ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { CodeField } from '@/components/scan/CodeField';
import { RefusedCard } from '@/components/scan/RefusedCard';
import { ScanList } from '@/components/scan/ScanList';
import { ScanTally } from '@/components/scan/ScanTally';
import { NotSavedDialog } from '@/components/stop/NotSavedDialog';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { useDriver } from '@/contexts/DriverContext';
import { codeOf, type RefusedScan } from '@/domain/work/scanLog';
import { scanProgress } from '@/domain/work/scanProgress';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLive } from '@/hooks/useLive';
import { useScanCamera } from '@/hooks/useScanCamera';
import { useScanner } from '@/hooks/useScanner';
import { RunGone } from './run-gone';
import { ScannerInput } from './scanner-input';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { stopId, kind } = route.params;
  const view = useLive(useDriver().work.view);
  const camera = useScanCamera();
  const scanner = useScanner(route.params);
  const entry = useCodeEntry(scanner.enter);
  const [choseTyping, setChoseTyping] = useState(false);

  const noCamera = camera.state === 'denied' || camera.state === 'failed';
  const typing = choseTyping || noCamera;
  const untried = entry.value.trim();
  const guard = useLeaveGuard(
    typing && untried !== '' && !scanner.refused.some((scan) => scan.scannedText === untried),
  );

  const title = `Scan to ${kind}`;
  const progress = scanProgress(view, route.params);
  if (!progress) return <RunGone title={title} />;
  const { nextKind, issues } = progress;

  function takeOffer(scan: RefusedScan): void {
    if (scan.offer === 'load_and_deliver') return scanner.loadAndDeliver(scan);
    if (!stopId) return;
    navigation.navigate('LogProblem', {
      stopId,
      type: 'other',
      note: `Could not ${scan.target.kind}: ${scan.refusal.message}`,
      kegId: scan.keg?.id,
      scannedText: codeOf(scan),
    });
  }

  const actions = (
    <>
      {!noCamera && (
        <Button
          variant="outline"
          icon={typing ? 'qr-code' : 'keypad'}
          label={typing ? 'Camera' : 'Type code'}
          onPress={() => setChoseTyping(!typing)}
          className="grow"
        />
      )}
      <Button
        icon={nextKind ? 'arrow-forward' : 'checkmark'}
        label={nextKind ? `Scan to ${nextKind}` : 'Done'}
        onPress={() => (nextKind ? navigation.setParams({ kind: nextKind }) : navigation.goBack())}
        className="grow"
      />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={progress.place}
      body="fixed"
      offlineBanner={false}
      actions={actions}
    >
      <ScannerInput
        camera={camera}
        latest={scanner.latest}
        codeField={typing ? <CodeField {...entry} autoFocus={choseTyping} /> : null}
        onRead={scanner.read}
      />
      <ScanTally
        kind={kind}
        scanned={progress.scanned}
        expected={progress.expected}
        van={stopId ? undefined : { full: view.van.full.length, empty: view.van.empty.length }}
      />
      <ScanList
        rows={progress.rows}
        latest={scanner.latest}
        onUndo={scanner.undo}
        refusals={scanner.refused.map((scan) => (
          <RefusedCard
            key={codeOf(scan)}
            scan={scan}
            isLatest={scan === scanner.latest}
            problemLogged={issues.some(({ scannedText }) => scannedText === codeOf(scan))}
            onOffer={() => takeOffer(scan)}
            onDismiss={() => scanner.dismiss(scan)}
          />
        ))}
      />

      <NotSavedDialog reason={scanner.undoError} onClose={scanner.clearUndoError} />
      <DiscardDialog
        visible={guard.asking}
        title="Discard this code?"
        message={`You typed ${untried} but have not added it.`}
        onKeep={guard.stay}
        onDiscard={guard.leave}
      />
    </Screen>
  );
}
