import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands in for a screen that was left open until its run dropped off the phone. */
export function RunGone({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar"
        title="This run is no longer on your phone"
        message="Past runs are in History."
      >
        <Button
          label="Back to Today"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </EmptyState>
    </Screen>
  );
}
