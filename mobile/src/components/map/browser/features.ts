import type { Place } from '@running-routes/core/contract';
import { bboxWidth, moveBy, splitAtGaps, type LatLng } from '@running-routes/core/geo';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { MapCircle, MapLine } from '../types';

/** MapLibre draws the whole world this wide at zoom 0. */
export const WORLD_POINTS = 512;
const CIRCLE_CORNERS = 64;
const CITY_HEIGHT_DEGREES = 0.1;

function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Lets longitudes run past ±180°, or a step over the antimeridian would be drawn round the globe. */
function unwrapped(positions: readonly Position[]): Position[] {
  let previous = positions[0]?.[0] ?? 0;
  return positions.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

function path(points: readonly LatLng[]): Position[] {
  return unwrapped(points.map(({ lat, lng }) => [lng, lat]));
}

export function lineFeatures(lines: readonly MapLine[]): FeatureCollection {
  return collection(
    lines.map(({ id, points, colour, width, dashed = false }) => ({
      type: 'Feature',
      properties: { id, colour, width, dashed },
      geometry: { type: 'MultiLineString', coordinates: splitAtGaps(points).map(path) },
    })),
  );
}

export function circleFeatures(circles: readonly MapCircle[]): FeatureCollection {
  const outline = ({ centre, radiusM }: MapCircle): LatLng[] =>
    Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / CIRCLE_CORNERS;
      return moveBy(centre, {
        eastM: radiusM * Math.cos(angle),
        northM: radiusM * Math.sin(angle),
      });
    });
  return collection(
    circles.map((circle) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [path(outline(circle))] },
    })),
  );
}

/** Takes the places most important first. */
export function placeFeatures(places: readonly Place[]): FeatureCollection {
  return collection(
    places.map(({ name, lat, lng, bbox }, rank) => ({
      type: 'Feature',
      properties: {
        name,
        rank,
        isCity: bbox[3] - bbox[1] >= CITY_HEIGHT_DEGREES,
        radiusAtZoom0: (bboxWidth(bbox) / 2) * (WORLD_POINTS / 360),
      },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

export type Atlas = Topology<{ countries: GeometryCollection }>;

/** The atlas is drawn on a sphere, where Russia spans the antimeridian and Antarctica a pole. */
function flattenRing(ring: Position[]): Position[] {
  const flat = unwrapped(ring);
  const [[first = 0] = [], [last = 0] = []] = [flat[0], flat.at(-1)];
  return Math.abs(first - last) < 180 ? flat : [...flat, [last, -90], [first, -90]];
}

export function landFeatures(atlas: Atlas): FeatureCollection {
  const countries = feature(atlas, atlas.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return collection(
    countries.features.map(({ geometry }) => {
      const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
      const coordinates = polygons.map((rings) => rings.map(flattenRing));
      return { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } };
    }),
  );
}
