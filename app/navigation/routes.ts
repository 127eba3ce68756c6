import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { KegEventKind } from '@/domain/model';
import type { PhotoTarget } from '@/domain/photos/target';
import type { ProblemSeed } from '@/domain/work/problems';

export type TabRoutes = {
  Today: undefined;
  Messages: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RunDetail: { runId: string };
  Stop: { stopId: string };
  Scanner: { runId: string; stopId: string | null; kind: KegEventKind };
  LogProblem: ProblemSeed;
  Navigate: { runId: string };
  PhotoCapture: { target: PhotoTarget };
  PhotoViewer: { photoId: string };
  Thread: { conversationId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
