import { launchSignedIn, restartApp, tap, typeInto } from '../../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { usePreferences } from '../../stores/preferences';

// The fixed runs are 12.08, 8.31, 5.24, 3.40 and 0.30 km long.
async function openSheet() {
  await launchSignedIn('runs', { watchRuns: true });
  await screen.findByText('0.30 km');
  await tap('Filters');
}

test.each(['7,5', '7.5'])('a minimum of "%s" is counted, applied and kept', async (typed) => {
  await openSheet();
  await typeInto('Minimum distance', typed);
  await tap('Apply (2)');
  await restartApp('runs');
  await screen.findByText('8.31 km');
  expect(screen.queryByText('5.24 km')).toBeNull();

  await tap('Remove filter: From 7.5 km');
  expect(await screen.findByText('5.24 km')).toBeOnTheScreen();
});

test('edits are a draft until Apply', async () => {
  await openSheet();
  await tap('About 10 km', 'radio');
  await screen.findByRole('button', { name: 'Apply (1)' });
  await tap('Close');
  expect(await screen.findByText('5.24 km')).toBeOnTheScreen();
});

test('a range that cannot hold is explained, and Reset clears it', async () => {
  await openSheet();
  await typeInto('Minimum distance', '10');
  await typeInto('Maximum distance', '5');
  expect(screen.getByText('The minimum is above the maximum')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await tap('Reset');
  expect(await screen.findByRole('button', { name: 'Apply (5)' })).toBeEnabled();
});

test('applying in other units does not move a bound', async () => {
  await openSheet();
  await typeInto('Maximum distance', '10');
  await tap('Apply (4)');
  await act(() => usePreferences.save({ units: 'mi' }));
  await tap('Filters, 1 active');
  expect(screen.getByLabelText('Maximum distance')).toHaveDisplayValue('6.21');
  await typeInto('Minimum distance', '1');
  await tap('Apply (3)');
  const { state } = JSON.parse((await AsyncStorage.getItem('filters'))!);
  expect(state.runs).toMatchObject({ minM: 1609.344, maxM: 10_000 });
});
