import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Card } from '@/components/ui/Card';
import { SyncStatePill } from '@/components/ui/SyncStatePill';
import { Text } from '@/components/ui/Text';
import type { IssueRow } from '@/domain/work/view';
import { ISSUE_TYPE_NAMES } from '@/domain/work/wording';

interface IssueCardProps {
  issue: IssueRow;
  /** Its photos. */
  children: ReactNode;
}

export function IssueCard({ issue, children }: IssueCardProps): ReactElement {
  const name = ISSUE_TYPE_NAMES[issue.type];
  const keg = issue.kegCode ?? issue.scannedText;
  return (
    <Card role="group" aria-label={`Problem: ${name}`} className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="label">
            {issue.resolved ? 'Resolved' : 'Problem'} · {timeOfDay(issue.createdAt)}
          </Text>
          <Text variant="heading">{name}</Text>
        </View>
        <SyncStatePill state={issue.syncState} />
      </View>
      <Text colour="soft">{issue.note}</Text>
      {keg ? <Text variant="caption">Keg: {keg}</Text> : null}
      {children}
    </Card>
  );
}
