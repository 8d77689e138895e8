import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { mapColours } from '../../../theme';

/** The bundled coasts are off by kilometres, so they fade before a town's routes could get wet. */
export const COASTS_FADE = { from: 6.5, to: 8.5 };
export const GRID_IMAGE = 'grid';
export const LINE_LAYERS = ['lines', 'dashed-lines'];

export type SourceName = 'land' | 'places' | 'lines' | 'circles';

function emptySource(): SourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
}

type Opacity = ['interpolate', ['linear'], ['zoom'], number, number, number, number];

function asCoastsFade(before: number, after: number): Opacity {
  return ['interpolate', ['linear'], ['zoom'], COASTS_FADE.from, before, COASTS_FADE.to, after];
}

const GROUND: LayerSpecification[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': mapColours.land } },
  {
    id: 'water',
    type: 'background',
    paint: { 'background-color': mapColours.water, 'background-opacity': asCoastsFade(1, 0) },
  },
  { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': mapColours.land } },
  {
    id: 'borders',
    type: 'line',
    source: 'land',
    paint: { 'line-color': mapColours.border, 'line-opacity': asCoastsFade(1, 0) },
  },
  {
    id: 'towns',
    type: 'circle',
    source: 'places',
    minzoom: COASTS_FADE.from,
    paint: {
      'circle-color': mapColours.town,
      'circle-blur': 0.9,
      'circle-opacity': asCoastsFade(0, 1),
      // Doubles with each zoom level, and so keeps its size on the ground.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'radiusAtZoom0'],
        13,
        ['*', 2 ** 13, ['get', 'radiusAtZoom0']],
      ],
    },
  },
  {
    id: 'grid',
    type: 'background',
    paint: { 'background-pattern': GRID_IMAGE, 'background-opacity': asCoastsFade(0, 1) },
  },
  {
    id: 'names',
    type: 'symbol',
    source: 'places',
    layout: {
      'text-field': ['get', 'name'],
      // A style without glyphs has its text drawn in the browser's own fonts.
      'text-font': ['Roboto', 'Segoe UI', 'Helvetica Neue', 'Arial'],
      'text-size': ['case', ['get', 'isCity'], 14, 12],
      // Below the spot, where a pin in the middle of town leaves it readable.
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
      'text-padding': 12,
      'text-max-width': 8,
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: {
      'text-color': ['case', ['get', 'isCity'], mapColours.cityName, mapColours.placeName],
      'text-halo-color': mapColours.land,
      'text-halo-width': 1,
    },
  },
];

const OVERLAYS: LayerSpecification[] = [
  {
    id: 'circles',
    type: 'fill',
    source: 'circles',
    paint: { 'fill-color': mapColours.hiddenArea },
  },
  {
    id: 'dashed-lines',
    type: 'line',
    source: 'lines',
    filter: ['get', 'dashed'],
    paint: {
      'line-color': ['get', 'colour'],
      'line-width': ['get', 'width'],
      'line-dasharray': [2, 2],
    },
  },
  {
    id: 'lines',
    type: 'line',
    source: 'lines',
    filter: ['!', ['get', 'dashed']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'colour'], 'line-width': ['get', 'width'] },
  },
];

/** The map without a tile host: coasts and borders from afar, a grid and place names close up. */
export function plainStyle(): StyleSpecification {
  return { version: 8, sources: { land: emptySource(), places: emptySource() }, layers: GROUND };
}

/** A style with the app's lines and circles on top. Ids that are ours can't stay the style's. */
export function withOverlays(style: StyleSpecification): StyleSpecification {
  const isOurs = ({ id }: LayerSpecification): boolean => OVERLAYS.some((ours) => ours.id === id);
  return {
    ...style,
    sources: { ...style.sources, lines: emptySource(), circles: emptySource() },
    layers: [...style.layers.filter((layer) => !isOurs(layer)), ...OVERLAYS],
  };
}

/** One square of the grid. */
export function gridImage(): ImageData | undefined {
  const side = 64;
  const pen = new OffscreenCanvas(side, side).getContext('2d');
  if (!pen) return undefined;
  pen.fillStyle = mapColours.grid;
  pen.fillRect(0, 0, side, 1);
  pen.fillRect(0, 1, 1, side);
  return pen.getImageData(0, 0, side, side);
}
