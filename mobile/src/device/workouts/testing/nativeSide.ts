import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import { AppleHealthKit } from './appleHealthKit';
import { HealthConnect } from './healthConnect';

/* Import this before the app: it reads all three as it loads. */

Constants.expoConfig!.extra!.localMode = false;
NativeModules.AppleHealthKit = new AppleHealthKit();
NativeModules.HealthConnect = HealthConnect;
