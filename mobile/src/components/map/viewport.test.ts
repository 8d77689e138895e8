import { bboxContains, bboxWidth, moveBy, type Bbox } from '@running-routes/core/geo';
import { distanceMarks } from './distanceMarks';
import { fromRegion, toRegion } from './region';
import { extendedDown, frameAround, isSameView, projection, scaled, viewOf } from './viewport';

const SIZE = { width: 400, height: 200 };
const FIJI: Bbox = [179, -17, -179, -16];

test('a region survives the trip to the phone map and back, across the antimeridian', () => {
  expect(fromRegion(toRegion(FIJI))).toEqual(FIJI);
});

test("Android's negative span across the antimeridian is read as the short way round", () => {
  const region = { latitude: -16.5, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 };
  expect(fromRegion(region)).toEqual(FIJI);
});

test('a frame holds its points, and has a size even for one', () => {
  const ends = [179.99, -179.99].map((lng) => ({ lat: -16.5, lng }));
  expect(ends.every((end) => bboxContains(frameAround(ends), end))).toBe(true);
  expect(bboxWidth(frameAround(ends))).toBeCloseTo(0.025);
  expect(bboxWidth(frameAround([{ lat: 0, lng: 0 }]))).toBeGreaterThan(0.003);
});

test('a view has the shape of its map, and grows by what a lowered sheet uncovers', () => {
  const view = viewOf([9, 53, 10, 54], SIZE);
  const [west, , east, north] = view;
  const place = projection(view, SIZE);
  const near = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
  expect(place({ lat: north, lng: west })).toEqual(near(0, 0));
  expect(place({ lat: 53, lng: east })).toEqual(near(400, 200));
  expect(place({ lat: extendedDown(view, SIZE, 100)[1], lng: east })).toEqual(near(400, 300));
});

test('a slip of the finger is the same view; a pan or a zoom is not', () => {
  expect(isSameView(FIJI, [179.02, -17, -178.98, -16])).toBe(true);
  expect(isSameView(FIJI, [179.5, -17, -178.5, -16])).toBe(false);
  expect(isSameView(FIJI, scaled(FIJI, 1.5))).toBe(false);
});

test('distance marks follow the units, and thin out on a long line', () => {
  const marks = (steps: number, units: 'km' | 'mi') => {
    const line = Array.from({ length: steps + 1 }, (_, step) =>
      moveBy({ lat: 0, lng: 0 }, { eastM: step * 100, northM: 0 }),
    );
    return distanceMarks(line, units).map(({ distance }) => distance);
  };
  expect(marks(35, 'km')).toEqual([1, 2, 3]);
  expect(marks(35, 'mi')).toEqual([1, 2]);
  expect(marks(270, 'km')).toEqual([5, 10, 15, 20, 25]);
});
