import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useHasAskedForWorkouts } from '../hooks/workoutSync';
import { useText } from '../i18n';
import { HealthPermissionScreen } from '../screens/signedIn/HealthPermissionScreen';
import { HiddenRunsScreen } from '../screens/signedIn/HiddenRunsScreen';
import { MyUploadsScreen } from '../screens/signedIn/MyUploadsScreen';
import { ProScreen } from '../screens/signedIn/ProScreen';
import { RunDetailScreen } from '../screens/signedIn/RunDetailScreen';
import { SharedRouteScreen } from '../screens/signedIn/SharedRouteScreen';
import { UploadScreen } from '../screens/signedIn/UploadScreen';
import { SignInScreen } from '../screens/signedOut/SignInScreen';
import { useSession } from '../stores/session';
import { colours } from '../theme';
import { linking } from './linking';
import { ScreenFocus } from './ScreenFocus';
import type { StackParams } from './screenParams';
import { SignedInEffects } from './SignedInEffects';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colours.page } };

const signedOutScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;

const permissionScreen = (
  <Stack.Screen name="HealthPermission" component={HealthPermissionScreen} />
);

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="RunDetail" component={RunDetailScreen} />
    <Stack.Screen name="HiddenRuns" component={HiddenRunsScreen} />
    <Stack.Screen name="SharedRoute" component={SharedRouteScreen} />
    <Stack.Screen name="Upload" component={UploadScreen} />
    <Stack.Screen name="MyUploads" component={MyUploadsScreen} />
    <Stack.Screen name="Pro" component={ProScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const ownScreens = useHasAskedForWorkouts() ? signedInScreens : permissionScreen;
  const { appName } = useText().common;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => appName }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenFocus>{children}</ScreenFocus>}
      >
        {userId ? ownScreens : signedOutScreens}
      </Stack.Navigator>
      {userId && <SignedInEffects key={userId} />}
    </NavigationContainer>
  );
}
