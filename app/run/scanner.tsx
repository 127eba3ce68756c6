import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { CodeField } from '@/components/scan/CodeField';
import { RefusedCard } from '@/components/scan/RefusedCard';
import { ScanList } from '@/components/scan/ScanList';
import { ScanTally } from '@/components/scan/ScanTally';
import { NotSavedDialog } from '@/components/stop/NotSavedDialog';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { isLogged, problemFrom } from '@/domain/work/problems';
import { codeOf, type RefusedScan } from '@/domain/work/scanLog';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useScanCamera } from '@/hooks/useScanCamera';
import { useScanner } from '@/hooks/useScanner';
import { RunGone } from './run-gone';
import { ScannerInput } from './scanner-input';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { stopId, kind } = route.params;
  const camera = useScanCamera();
  const scanner = useScanner(route.params);
  const { typing, switchInput, field, guard } = useCodeEntry(scanner, camera);

  const title = `Scan to ${kind}`;
  const { progress } = scanner;
  if (!progress) return <RunGone title={title} />;
  const { nextKind } = progress;

  function takeOffer(scan: RefusedScan): void {
    if (scan.offer === 'load_and_deliver') scanner.loadAndDeliver(scan);
    else if (stopId) navigation.navigate('LogProblem', problemFrom(scan, stopId));
  }

  const actions = (
    <>
      {switchInput && (
        <Button
          variant="outline"
          icon={typing ? 'qr-code' : 'keypad'}
          label={typing ? 'Camera' : 'Type code'}
          onPress={switchInput}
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
        codeField={typing ? <CodeField {...field} /> : null}
        onRead={scanner.read}
      />
      <ScanTally
        kind={kind}
        scanned={progress.scanned}
        expected={progress.expected}
        van={stopId ? undefined : scanner.van}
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
            problemLogged={isLogged(scan, progress.issues)}
            onOffer={() => takeOffer(scan)}
            onDismiss={() => scanner.dismiss(scan)}
          />
        ))}
      />

      <NotSavedDialog reason={scanner.undoError} onClose={scanner.clearUndoError} />
      <DiscardDialog
        visible={guard.asking}
        title="Discard this code?"
        message={`You typed ${field.value.trim()} but have not added it.`}
        onKeep={guard.stay}
        onDiscard={guard.leave}
      />
    </Screen>
  );
}
