import { describe, expect, it } from 'vitest';
import { routeQuerySchema } from './search';

function parse(query: string) {
  const pairs = query.split('&').filter(Boolean);
  return routeQuerySchema.safeParse(Object.fromEntries(pairs.map((pair) => pair.split('='))));
}

describe('routeQuerySchema', () => {
  it('reads every parameter', () => {
    const query =
      'lat=-1.5&lng=1e1&radiusKm=.5&bbox=170,-10,-170,10&minKm=5&maxKm=5&minRating=4' +
      '&loop=false&terrain=hilly&sort=date&order=asc&q= Alster ';
    expect(parse(query).data).toEqual({
      lat: -1.5,
      lng: 10,
      radiusKm: 0.5,
      bbox: [170, -10, -170, 10],
      minKm: 5,
      maxKm: 5,
      minRating: 4,
      loop: false,
      terrain: 'hilly',
      sort: 'date',
      order: 'asc',
      q: 'Alster',
    });
  });

  it.each(['lat=0&lng=0', 'bbox=0,0,0,0&sort=nearest', 'q=a'])('needs no more than %s', (query) => {
    expect(parse(query).error).toBeUndefined();
  });

  it('reads a coordinate too small to square as 0', () => {
    expect(parse('lat=1e-200&lng=-5e-324').data).toEqual({ lat: 0, lng: 0 });
  });

  it.each([
    ['', 'lat'],
    ['lat=1', 'lng'],
    ['lng=1&q=a', 'lat'],
    ['lat=&lng=1', 'lat'],
    ['lat=90.1&lng=1', 'lat'],
    ['lat=0x10&lng=1', 'lat'],
    ['lat=1&lng=-181', 'lng'],
    ['lat=1&lng=NaN', 'lng'],
    ['lat=1&lng=1&radiusKm=0', 'radiusKm'],
    ['lat=1&lng=1&radiusKm=1e999', 'radiusKm'],
    ['q=a&radiusKm=5', 'radiusKm'],
    ['bbox=1,2,3', 'bbox'],
    ['bbox=1,2,3,4,5', 'bbox'],
    ['bbox=1,,3,4', 'bbox'],
    ['bbox=1,4,3,2', 'bbox'],
    ['bbox=1,2,3,91', 'bbox'],
    ['q=a&minKm=-1', 'minKm'],
    ['q=a&minKm=6&maxKm=5', 'minKm'],
    ['q=a&maxKm=7,5', 'maxKm'],
    ['q=a&minRating=0', 'minRating'],
    ['q=a&minRating=3.5', 'minRating'],
    ['q=a&loop=maybe', 'loop'],
    ['q=a&terrain=steep', 'terrain'],
    ['q=a&sort=title', 'sort'],
    ['q=a&sort=nearest', 'sort'],
    ['q=a&sort=rating&order=asc', 'order'],
    ['q=a&order=desc', 'order'],
    ['q= ', 'q'],
    [`q=${'a'.repeat(101)}`, 'q'],
    ['q=\0', 'q'],
  ])('refuses %j, naming %s', (query, field) => {
    expect(parse(query).error?.issues[0]?.path[0]).toBe(field);
  });
});
