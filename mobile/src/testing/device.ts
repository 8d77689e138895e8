import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';
import axios from 'axios';
import { createFakeBackend, type FakeBackend } from '../api/fake';
import { runStorage } from '../device/runStorage';
import { resetSqlite } from '../device/runStorage/testing/expoSqlite';
import { keychain } from './keychain';
import { resetStores } from './stores';

/* Importing this gives each test of a file a new phone and a new fake server. */

export let backend: FakeBackend;

// Set before the app makes its client, which copies axios's defaults.
axios.defaults.adapter = (request) => backend.adapter(request);
const { queryClient } = require('../hooks/queryClient');

/** Forgets all that the app held in memory, and keeps what it stored. */
export async function closeApp() {
  await cleanupAsync();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  queryClient.clear();
  Object.assign(runStorage, { database: undefined });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored as [string, string][]);
}

beforeEach(() => {
  // The app syncs, uploads and lays out its lists on real timers, between a test's steps. Tests wait
  // for what they see, so React is told not to expect every update inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  backend = createFakeBackend();
  onlineManager.setOnline(true);
});

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  keychain.clear();
  resetSqlite();
});
