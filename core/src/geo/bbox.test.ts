import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bboxAround,
  bboxCentre,
  bboxContains,
  bboxFromEdges,
  bboxOf,
  bboxWidth,
  lineTouchesBbox,
  splitAtAntimeridian,
  type Bbox,
} from './bbox';
import { metresBetween, wrapLng } from './distance';
import type { RoutePoint } from './point';

const FIJI: Bbox = [178, -19, -176, -16];
const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => min + ((max - min) * step) / 1e6);
const position = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const line = (...pairs: [lng: number, lat: number][]): RoutePoint[] =>
  pairs.map(([lng, lat]) => ({ lat, lng }));

describe('a box across the antimeridian', () => {
  it('has its width and centre on the short side', () => {
    expect(bboxWidth(FIJI)).toBe(6);
    expect(bboxCentre(FIJI)).toEqual({ lat: -17.5, lng: -179 });
  });

  it('holds its edges and both sides, but not the rest of the world', () => {
    const held = [177.9, 178, 180, -180, -176, -175.9, 0].filter((lng) =>
      bboxContains(FIJI, { lat: -16, lng }),
    );
    expect(held).toEqual([178, 180, -180, -176]);
    expect(bboxContains(FIJI, { lat: -15.9, lng: 179 })).toBe(false);
  });

  it('splits in two, where any other stays whole', () => {
    expect(splitAtAntimeridian(FIJI)).toEqual([
      [178, -19, 180, -16],
      [-180, -19, -176, -16],
    ]);
    expect(splitAtAntimeridian([1, 2, 3, 4])).toEqual([[1, 2, 3, 4]]);
  });
});

describe('bboxFromEdges', () => {
  it('brings the edges of a panned map back onto the globe', () => {
    expect(bboxFromEdges(178, -19, 184, -16)).toEqual(FIJI);
    expect(bboxFromEdges(-715, 0, -710, 1)).toEqual([5, 0, 10, 1]);
    expect(bboxFromEdges(-200, -120, 170, 95)).toEqual([-180, -90, 180, 90]);
  });
});

describe('bboxAround', () => {
  it('holds every point of the circle', () => {
    fc.assert(
      fc.property(position, position, (centre, other) =>
        bboxContains(bboxAround(centre, metresBetween(centre, other) + 1), other),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('is twice as wide as high at 60°, and spans every meridian around a pole', () => {
    const box = bboxAround({ lat: 60, lng: 0 }, 1000);
    expect(bboxWidth(box) / (box[3] - box[1])).toBeCloseTo(2);
    expect(bboxAround({ lat: 89.99, lng: 7 }, 5000)).toEqual([-180, expect.any(Number), 180, 90]);
  });
});

describe('bboxOf', () => {
  it('goes the short way round the globe', () => {
    expect(bboxOf(line([179, -19], [-176, -17], [178, -16]))).toEqual(FIJI);
    expect(bboxOf(line([3, 4]))).toEqual([3, 4, 3, 4]);
  });
});

describe('lineTouchesBbox', () => {
  const box: Bbox = [0, 0, 1, 1];

  it('finds a step that crosses the box without a point in it, unless that is a pause', () => {
    expect(lineTouchesBbox(line([-1, 0.5], [2, 0.5]), box)).toBe(true);
    expect(lineTouchesBbox([...line([-1, 0.5]), { lng: 2, lat: 0.5, gap: true }], box)).toBe(false);
  });

  it('is not fooled by a line that cuts past a corner or runs around the box', () => {
    expect(lineTouchesBbox(line([0.5, 2], [2, 0.5]), box)).toBe(false);
    expect(lineTouchesBbox(line([-1, -1], [2, -1], [2, 2], [-1, 2], [-1, -1]), box)).toBe(false);
  });

  it('does not draw a step across the antimeridian round the world', () => {
    const step = line([179.9, 0.5], [-179.9, 0.5]);
    expect(lineTouchesBbox(step, box)).toBe(false);
    expect(lineTouchesBbox(step, [179.95, 0, 179.96, 1])).toBe(true);
  });

  it('agrees with trying points all along the step', () => {
    const offset = fc.tuple(between(-3, 3), between(-3, 3));
    fc.assert(
      fc.property(fc.constantFrom(0, 179.5), offset, offset, (lng, [x1, y1], [x2, y2]) => {
        const at = (part: number) => ({
          lng: wrapLng(lng + x1 + (x2 - x1) * part),
          lat: y1 + (y2 - y1) * part,
        });
        const along = Array.from({ length: 1001 }, (_, index) => at(index / 1000));
        const grown = (by: number) => bboxFromEdges(lng - by, -by, lng + 1 + by, 1 + by);
        const isHit = (by: number) => along.some((point) => bboxContains(grown(by), point));
        return lineTouchesBbox([at(0), at(1)], grown(0)) ? isHit(0.01) : !isHit(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
