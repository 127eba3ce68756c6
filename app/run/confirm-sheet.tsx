import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CountSummary } from '@/components/stop/CountSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { NOTE_MAX_LENGTH } from '@/domain/work/records';
import { nextToScan, talliesOf, type Tally } from '@/domain/work/stopProgress';
import type { StopView } from '@/domain/work/view';
import { SILENT_DELIVERY } from '@/domain/work/wording';
import { useConfirmStop } from '@/hooks/useConfirmStop';
import { useOnline } from '@/hooks/useOnline';

interface ConfirmSheetProps {
  stop: StopView;
  onScan: (kind: Tally['kind']) => void;
  onConfirmed: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  stop,
  onScan,
  onConfirmed,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const form = useConfirmStop(stop, onConfirmed);
  const online = useOnline();
  // Above the keyboard, a small phone has room for only the note and one button.
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const short = nextToScan(stop);
  const notice = online
    ? 'The venue gets a delivery notice.'
    : 'The venue is told once you have signal.';

  const actions = (
    <>
      {form.error && <Banner tone="bad" message={form.error} />}
      <Button icon="checkmark" label="Complete stop" busy={form.busy} onPress={form.confirm} />
      {short && !typing && (
        <Button
          variant="outline"
          icon="qr-code"
          label="Keep scanning"
          onPress={() => onScan(short)}
        />
      )}
    </>
  );

  return (
    <Sheet title="Confirm this stop" onClose={onClose} actions={actions}>
      {!typing && <CountSummary tallies={talliesOf(stop)} />}
      {form.needsNote && (
        <TextField
          multiline
          label="Why is the count different?"
          value={form.note}
          error={form.noteError}
          countTo={NOTE_MAX_LENGTH}
          onChangeText={form.setNote}
        />
      )}
      {!stop.completedAt && (
        <View className="flex-row items-center gap-2.5">
          <Icon
            name={form.silent ? 'notifications-off' : 'notifications'}
            colour={form.silent ? 'waiting' : 'primary'}
          />
          <Text variant="detail" className="flex-1">
            {form.silent ? SILENT_DELIVERY : notice}
          </Text>
        </View>
      )}
    </Sheet>
  );
}
