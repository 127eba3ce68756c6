import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { IssuePhotos } from '@/app/photos/issue-photos';
import { KegPicker } from '@/components/stop/KegPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { ISSUE_TYPES } from '@/domain/model';
import { NOTE_MAX_LENGTH } from '@/domain/work/records';
import { isOpen } from '@/domain/work/stopRules';
import { ISSUE_TYPE_NAMES } from '@/domain/work/wording';
import { useProblemForm } from '@/hooks/useProblemForm';
import { RunGone } from './run-gone';

const TYPES = ISSUE_TYPES.map((value) => ({ value, label: ISSUE_TYPE_NAMES[value] }));

export function LogProblemScreen({ navigation, route }: ScreenProps<'LogProblem'>): ReactElement {
  const { stopId, scannedText, skip = false } = route.params;
  const form = useProblemForm(route.params);
  const { stop, values, errors, saved, guard, change } = form;

  // Leaving waits for a render, by when the guard knows that nothing is unsaved.
  const runId = stop?.runId;
  useEffect(() => {
    if (!saved || !runId) return;
    if (skip) navigation.popTo('RunDetail', { runId });
    else navigation.goBack();
  }, [saved, skip, runId, navigation]);

  const title = skip ? 'Skip stop' : 'Log problem';
  if (!stop) return <RunGone title={title} />;

  const actions = (
    <>
      {form.summary && <Banner tone="bad" message={form.summary} className="w-full" />}
      <Button
        icon={skip ? 'play-skip-forward' : 'checkmark'}
        label={skip ? 'Skip this stop' : 'Save problem'}
        busy={form.busy}
        onPress={form.save}
        className="grow"
      />
    </>
  );

  return (
    <Screen title={title} subtitle={stop.venue.name} body="form" actions={actions}>
      {scannedText !== undefined && (
        <Card className="gap-1">
          <Text variant="label">Scanned label</Text>
          <Text variant="strong">{scannedText}</Text>
        </Card>
      )}
      <ChoiceChips
        label={skip ? 'Reason for skipping' : 'Type of problem'}
        choices={TYPES}
        value={values.type}
        error={errors.type}
        onChange={(type) => change({ type })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Tell the dairy what happened"
        value={values.note}
        error={errors.note}
        countTo={NOTE_MAX_LENGTH}
        onChangeText={(note) => change({ note })}
      />
      {!skip && stop.status !== 'problem' && (
        <Toggle
          label={`Keep stop ${isOpen(stop) ? 'open' : stop.status}`}
          hint={values.keepOpen ? 'Its status does not change' : 'Otherwise it is marked Problem'}
          value={values.keepOpen}
          onChange={(keepOpen) => change({ keepOpen })}
        />
      )}
      <Card>
        <IssuePhotos stopId={stopId} issueId={form.issueId} editable />
      </Card>
      {!skip && scannedText === undefined && (
        <KegPicker
          stop={stop}
          value={values.kegCode}
          error={errors.kegCode}
          onChange={(kegCode) => change({ kegCode })}
        />
      )}
      <DiscardDialog
        visible={guard.asking}
        title={skip ? 'Discard this reason?' : 'Discard this problem?'}
        message="It has not been saved, so the dairy will not hear of it."
        onKeep={guard.stay}
        onDiscard={guard.leave}
      />
    </Screen>
  );
}
