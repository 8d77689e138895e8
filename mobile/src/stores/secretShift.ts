import AsyncStorage from '@react-native-async-storage/async-storage';
import { drawSecretShift, type SecretShift } from '@running-routes/core/sharing';
import { getRandomValues } from 'expo-crypto';
import { z } from 'zod';
import { StorageError } from '../device/storageError';

const KEY = 'secret-shift';
const storedSchema = z.object({ version: z.literal(1), eastM: z.number(), northM: z.number() });

function decoded(json: string | null): SecretShift | undefined {
  try {
    return storedSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/**
 * This installation's shift, which is stored before anyone gets to use it. Not a `persistedStore`:
 * that would draw a second shift after a failed read, or in a second browser tab.
 */
export async function loadSecretShift(): Promise<SecretShift> {
  try {
    const stored = decoded(await AsyncStorage.getItem(KEY));
    if (stored) return stored;
    const drawn = drawSecretShift(getRandomValues);
    await AsyncStorage.setItem(KEY, JSON.stringify({ version: 1, ...drawn }));
    return drawn;
  } catch (cause) {
    throw new StorageError('Could not keep the secret shift', { cause });
  }
}
