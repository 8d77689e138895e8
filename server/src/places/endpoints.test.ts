import { expect, it } from 'vitest';
import { refusal, useTestServer } from '../testing';
import { loadGazetteer } from './gazetteer';

const server = useTestServer(async () => ({ gazetteer: await loadGazetteer() }), {
  keepData: true,
});

it('searches, labels and lists places for a user who has not unlocked Discover', async () => {
  const { get } = await server.signIn();

  expect((await get('/geocode?q=Lissabon')).body.places[0]).toEqual({
    name: 'Lisbon',
    region: 'Lisbon',
    country: 'Portugal',
    countryCode: 'PT',
    lat: expect.closeTo(38.72, 1),
    lng: expect.closeTo(-9.14, 1),
    bbox: expect.any(Array),
  });
  expect((await get('/geocode?q=Portland&lat=43.6&lng=-70.3')).body.places[0].region).toBe('Maine');
  expect((await get('/reverse?lat=48.137&lng=11.575&lang=de')).body).toEqual({
    placeName: 'München',
    countryCode: 'DE',
  });
  expect((await get('/places?bbox=11,48,12,49&lang=de')).body.places[0].name).toBe('München');
});

it.each([
  ['/geocode', 'q'],
  ['/geocode?q=%20', 'q'],
  [`/geocode?q=${'a'.repeat(101)}`, 'q'],
  ['/geocode?q=Rom&lang=it', 'lang'],
  ['/geocode?q=Rom&lat=41', 'lng'],
  ['/reverse?lat=&lng=10', 'lat'],
  ['/reverse?lat=0&lng=181', 'lng'],
  ['/places?bbox=1,2,3', 'bbox'],
  ['/places?bbox=0,50,1,49', 'bbox'],
])('refuses %s, naming %s', async (url, field) => {
  const { get } = await server.signIn();
  expect(await get(url)).toMatchObject(refusal(422, 'invalid_input', { field }));
});
