import { backend, launchSignedIn, restartApp, setOffline, tap, typeInto } from '../../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { moveBy, type LatLng } from '@running-routes/core/geo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { HAMBURG, LISBON, MUNICH } from '../../api/fake';
import { mapMoves } from '../../components/map/testing/reactNativeMaps';
import { config } from '../../config';
import { phoneLocation } from '../../device/testing/expoLocation';
import { beginSession, endSession } from '../../stores/session';
import { colours } from '../../theme';

const EMPTY = 'No routes here yet — be the first to upload';
const searches = () => backend.requestsTo('GET /routes').map(({ query }) => query);
const card = (title: string) => screen.findByRole('button', { name: new RegExp(`^${title}`) });
const heading = (name: string) => screen.findByRole('heading', { name });
const searchThisArea = () => screen.queryByText('Search this area');

async function openDiscover(position?: LatLng | Promise<LatLng>) {
  phoneLocation.position = position;
  backend.makePro();
  await launchSignedIn('discover');
  const layout = { width: 390, height: 700 };
  for (const map of screen.queryAllByTestId('map-frame')) {
    fireEvent(map, 'layout', { nativeEvent: { layout } });
  }
}

/** Only Google Maps says that a move was a gesture. */
async function panTo({ lat, lng }: LatLng) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.1, longitudeDelta: 0.1 };
  const isGesture = Platform.OS === 'android';
  if (!isGesture) fireEvent(screen.getByTestId('map-frame'), 'touchMove');
  await act(async () =>
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture }),
  );
}

async function search(typed: string) {
  fireEvent(screen.getByLabelText('Place or route name'), 'focus');
  await typeInto('Place or route name', typed);
}

beforeEach(() => {
  mapMoves.length = 0;
  config.hasAndroidMapKey = true;
  backend.addRoute({ title: 'Short', lengthM: 3000 });
  backend.addRoute({ title: 'Long', lengthM: 12_000, isLoop: false });
  backend.addRoute({ title: 'Tagus', start: LISBON, ratings: [5] });
});

test('is locked without Pro or an upload, and asks for no routes', async () => {
  await launchSignedIn('discover');
  await screen.findByText('Upload one route or get Pro to unlock');
  expect(searches()).toEqual([]);
});

test('locks when the server says so', async () => {
  backend.failNext('GET /routes', 'discover_locked');
  phoneLocation.position = undefined;
  backend.makePro();
  await launchSignedIn('discover');
  expect(await screen.findByRole('button', { name: 'Upload a run' })).toBeTruthy();
});

test('goes to the user, and sends only a rounded position', async () => {
  await openDiscover({ lat: HAMBURG.lat + 0.000_41, lng: HAMBURG.lng + 0.000_43 });
  await heading('2 routes');
  expect(JSON.stringify(backend.requests)).not.toMatch(/\.\d{3}4[13]/);
  expect(mapMoves.at(-1)?.latitude).toBeCloseTo(HAMBURG.lat, 2);
  expect(searchThisArea()).toBeNull();
});

test("without a position, shows the world's best and says why the button can't help", async () => {
  await openDiscover();
  await heading('Top rated worldwide');
  expect(searches()).toMatchObject([{ sort: 'rating' }]);
  await tap('Go to my location');
  await screen.findByText(/^Location access is off/);
});

test('a position that comes late leaves the map where the user took it', async () => {
  let arrive!: (position: LatLng) => void;
  await openDiscover(new Promise((resolve) => (arrive = resolve)));
  await panTo(LISBON);
  await tap('Search this area');
  await heading('1 route');
  const moves = mapMoves.length;
  await act(async () => arrive(HAMBURG));
  await screen.findByLabelText('Your location');
  expect(mapMoves).toHaveLength(moves);
  expect(searchThisArea()).toBeNull();

  phoneLocation.position = undefined;
  await restartApp('discover');
  await heading('1 route');
  await card('Tagus');
});

test('a shared start goes through its routes', async () => {
  await openDiscover(HAMBURG);
  await heading('2 routes');
  const selected = [];
  for (let taps = 0; taps < 2; taps++) {
    await tap('2 routes start here');
    for (const title of ['Short', 'Long']) {
      const isSelected =
        StyleSheet.flatten((await card(title)).props.style).borderColor === colours.text;
      if (isSelected) selected.push(title);
    }
  }
  expect(selected.sort()).toEqual(['Long', 'Short']);
});

test('tells an empty area from one that the filters emptied, and widens it', async () => {
  await openDiscover(moveBy(HAMBURG, { eastM: 25_000, northM: 0 }));
  await tap('4★ and up');
  await screen.findByText(EMPTY);
  await tap('Search a wider area');
  await screen.findByText('No routes here match your filters');
  await tap('Clear filters');
  await heading('2 routes');
});

test('says when there are more than 100', async () => {
  for (let count = 0; count < 99; count++) backend.addRoute({ lengthM: 600 });
  await openDiscover(HAMBURG);
  await heading('More than 100 routes');
  await tap('Filters');
  await screen.findByText('Apply (100+)');
});

test('a failed search does not look like an empty area', async () => {
  await openDiscover(HAMBURG);
  await heading('2 routes');
  await panTo(MUNICH);
  backend.failNext('GET /routes', 'unavailable');
  await tap('Search this area');
  await screen.findByText("Couldn't load this");
  expect(screen.queryByText('Short')).toBeNull();
  await tap('Retry');
  await screen.findByText(EMPTY);
});

test('keeps earlier suggestions while loading, and drops an answer that comes late', async () => {
  await openDiscover();
  await search('ham');
  await card('Hamburg');
  const release = backend.holdNextAnswer('GET /geocode');
  await search('mun');
  await waitFor(() => expect(backend.requestsTo('GET /geocode')).toHaveLength(2));
  await card('Hamburg');
  await search('lis');
  await card('Lisbon');
  await act(async () => release());
  expect(screen.queryByText('Munich')).toBeNull();

  await tap(/^Lisbon/);
  await heading('1 route');
  expect(mapMoves.at(-1)?.longitude).toBeCloseTo(LISBON.lng, 1);
  await search('');
  expect(within(screen.getByLabelText('Recent')).getByText('Lisbon')).toBeTruthy();
});

test('offline after a restart, the last results can be filtered, by their account only', async () => {
  await openDiscover(HAMBURG);
  await heading('2 routes');
  await tap('Loop');
  await heading('1 route');
  await setOffline(true);
  await restartApp('discover');
  await screen.findByText(/^You're offline/);
  await tap('Remove filter: Loop');
  await heading('2 routes');

  await act(endSession);
  expect(await AsyncStorage.getItem('discover-routes')).not.toContain('Short');
  backend.switchUser('Sam');
  backend.makePro();
  await act(() => beginSession(backend.startSession()));
  await tap('Discover', 'tab');
  await screen.findByText('Routes will load when you are back online.');
});

test('only Android needs a key to mount its map', async () => {
  config.hasAndroidMapKey = false;
  await openDiscover(HAMBURG);
  await heading('2 routes');
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});
