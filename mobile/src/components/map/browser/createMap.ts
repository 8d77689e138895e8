import { bboxFromEdges, type Bbox } from '@running-routes/core/geo';
import type { FeatureCollection } from 'geojson';
import { Map as LibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import type { CameraOptions, GeoJSONSource, PointLike } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { config } from '../../../config';
import type { Cover } from '../types';
import { degreesPerPoint, drawnCentre, uncovered, type Size } from '../viewport';
import { WORLD_POINTS } from './features';
import { GRID_IMAGE, gridImage, LINE_LAYERS, plainStyle, withOverlays } from './layers';
import type { SourceName } from './layers';

const LINE_REACH = 10;

// The build puts this file there; see scripts/mapFiles.js.
setWorkerUrl('/map/maplibre-gl-worker.mjs');
// Keeps the worker from one map to the next, since it could not be fetched again offline.
prewarm();

export function cameraFor(frame: Bbox, size: Size, cover: Cover): CameraOptions {
  const scale = degreesPerPoint(frame, uncovered(size, cover));
  return { center: drawnCentre(frame), zoom: Math.log2(360 / WORLD_POINTS / scale) };
}

/** MapLibre's own tracking would shrink and redraw the map whenever another screen covers it. */
function followSize(map: LibreMap): void {
  const observer = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = map.getContainer();
    const canvas = map.getCanvas();
    if (canvas.clientWidth !== clientWidth || canvas.clientHeight !== clientHeight) map.resize();
  });
  observer.observe(map.getContainer());
  map.on('remove', () => observer.disconnect());
}

/** Throws where the browser has no WebGL. */
export function createMap(container: HTMLElement, label: string, still: boolean): LibreMap {
  const map = new LibreMap({
    container,
    interactive: !still,
    locale: { 'Map.Title': label },
    attributionControl: !!config.mapStyleUrl && { compact: false },
    trackResize: false,
    maxZoom: 18,
    dragRotate: false,
    touchPitch: false,
  });
  followSize(map);
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('style.load', () => {
    const image = gridImage();
    if (image) map.addImage(GRID_IMAGE, image);
  });

  const showPlainStyle = (): void => void map.setStyle(withOverlays(plainStyle()), { diff: false });
  if (config.mapStyleUrl) {
    // The routes are still drawn when the operator's style can't be fetched.
    const failure = map.on('error', () => {
      failure.unsubscribe();
      showPlainStyle();
    });
    map.on('style.load', failure.unsubscribe);
    map.setStyle(config.mapStyleUrl, { transformStyle: (_, style) => withOverlays(style) });
  } else {
    showPlainStyle();
  }
  return map;
}

/** The part of the map that its padding leaves open. */
export function openView(map: LibreMap): Bbox {
  const { clientWidth, clientHeight } = map.getCanvas();
  const { top = 0, bottom = 0 } = map.getPadding();
  const northWest = map.unproject([0, top]);
  const southEast = map.unproject([clientWidth, clientHeight - bottom]);
  return bboxFromEdges(northWest.lng, southEast.lat, southEast.lng, northWest.lat);
}

export function lineAt(map: LibreMap, { x, y }: { x: number; y: number }): string | undefined {
  const around: [PointLike, PointLike] = [
    [x - LINE_REACH, y - LINE_REACH],
    [x + LINE_REACH, y + LINE_REACH],
  ];
  return map.queryRenderedFeatures(around, { layers: LINE_LAYERS })[0]?.properties.id;
}

export function fillSource(map: LibreMap, name: SourceName, data: FeatureCollection): void {
  void map.getSource<GeoJSONSource>(name)?.setData(data);
}
