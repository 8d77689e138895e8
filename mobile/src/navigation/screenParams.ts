import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  MyRuns: undefined;
  Discover: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  HealthPermission: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RunDetail: { runId: string };
  Upload: { runId: string };
  SharedRoute: { routeId: string };
  MyUploads: undefined;
  HiddenRuns: undefined;
  Pro: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
