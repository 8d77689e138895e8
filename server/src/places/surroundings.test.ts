import { bboxContains, type Bbox } from '@running-routes/core/geo';
import { describe, expect, it } from 'vitest';
import { loadGazetteer } from './gazetteer';

const gazetteer = await loadGazetteer();

describe('the label of a position', () => {
  it.each([
    [53.55, 9.935, 'Altona, Hamburg', 'DE'],
    [52.4997, 13.4034, 'Kreuzberg, Berlin', 'DE'],
    [48.152, 11.615, 'Bogenhausen, München', 'DE'],
    [40.78, -73.966, 'Manhattan, New York', 'US'],
    [48.88, 2.383, 'Buttes-Chaumont, Paris', 'FR'],
    [46.02, 7.75, 'Zermatt', 'CH'],
  ])('at %d, %d is %s', (lat, lng, placeName, countryCode) => {
    expect(gazetteer.label({ lat, lng }, 'de')).toEqual({ placeName, countryCode });
  });

  it('is the city alone between the districts that are known', () => {
    expect(gazetteer.label({ lat: 48.173, lng: 11.55 }, 'en').placeName).toBe('Munich');
  });

  it.each([
    [53.583, 9.71, 'Wedel'],
    [52.4, 13.04, 'Potsdam'],
    [48.39, 10.0, 'Neu-Ulm'],
    [48.57, 7.81, 'Kehl'],
    [40.72, -74.06, 'Jersey City'],
  ])('at %d, %d does not give %s to the city beside it', (lat, lng, placeName) => {
    expect(gazetteer.label({ lat, lng }, 'en').placeName).toBe(placeName);
  });

  it('names the city once', () => {
    expect(gazetteer.label({ lat: 53.5893, lng: 9.984 }, 'de').placeName).toBe('Hamburg-Nord');
  });

  it.each([
    [0, 0],
    [90, 0],
    [-90, 180],
    [45, -30],
    [23, 25],
  ])('at %d, %d is null', (lat, lng) => {
    expect(gazetteer.label({ lat, lng }, 'en')).toEqual({ placeName: null, countryCode: null });
  });
});

describe('the places in a view', () => {
  const namesIn = (bbox: Bbox) => {
    const places = gazetteer.inView({ bbox, lang: 'de' });
    expect(places.filter((place) => !bboxContains(bbox, place))).toEqual([]);
    return places.map(({ name }) => name);
  };

  it('are a few dozen cities for a country, and no regions', () => {
    const names = namesIn([6, 47.5, 14, 55]);
    expect(names).toHaveLength(48);
    expect(names.slice(0, 4)).toEqual(expect.arrayContaining(['Berlin', 'München', 'Hamburg']));
    expect(names).not.toContain('Bayern');
  });

  it('are districts within a city', () => {
    expect(namesIn([9.9, 53.54, 9.97, 53.57])).toEqual(
      expect.arrayContaining(['Altona', 'Ottensen', 'St. Pauli']),
    );
  });

  it('lie on both sides of the antimeridian', () => {
    expect(namesIn([177, -22, -174, -16])).toEqual(expect.arrayContaining(['Suva', 'Nuku‘alofa']));
  });
});
