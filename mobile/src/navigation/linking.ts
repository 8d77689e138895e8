import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './screenParams';

/** No path here may begin like one of the API's, since a browser gets both from one server. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['runningroutes://'],
  config: {
    // Gives Back somewhere to go from a screen that was opened by its link.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      HealthPermission: 'welcome',
      Tabs: { screens: { MyRuns: 'runs', Discover: 'discover', Settings: 'settings' } },
      RunDetail: 'runs/:runId',
      Upload: 'runs/:runId/upload',
      SharedRoute: 'discover/:routeId',
      MyUploads: 'settings/uploads',
      HiddenRuns: 'settings/hidden-runs',
      Pro: 'settings/pro',
    },
  },
};
