import type { Bbox } from '@running-routes/core/geo';
import type { Map as LibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScaleBar } from '../ScaleBar';
import { UNCOVERED, type MapProps } from '../types';
import type { Size } from '../viewport';
import { BrowserPin } from './BrowserPin';
import { cameraFor, createMap, fillSource, lineAt, openView } from './createMap';
import { circleFeatures, lineFeatures } from './features';
import { Ground } from './Ground';

interface Props extends MapProps {
  size: Size;
  onUnsupported: (lacksWebGl: true) => void;
}

const MOVE_MS = 600;
const FILL = { position: 'absolute', inset: 0 } as const;
const ABOVE_THE_SCALE = 1;

/** MapLibre, which draws the operator's style or, without one, a plain map of our own. */
export function BrowserMap(props: Props): ReactElement {
  const { frame, cover = UNCOVERED, lines, pins, circles, size, still = false } = props;
  const footing = props.footing ?? cover.bottom;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const [view, setView] = useState<Bbox>();

  const reportView = useEffectEvent((moved: LibreMap, byUser: boolean) => {
    // A screen that another has covered has no size.
    if (!moved.getContainer().clientWidth) return;
    setView(openView(moved));
    props.onViewChange?.(openView(moved), byUser);
  });
  const pressLine = useEffectEvent(({ target, point, originalEvent }: MapMouseEvent) => {
    const id = originalEvent.target === target.getCanvas() && lineAt(target, point);
    if (id) props.onLinePress?.(id);
  });
  const open = useEffectEvent((element: HTMLElement) => {
    try {
      return createMap(element, props.label, still)
        .setPadding(cover)
        .jumpTo(cameraFor(frame, size, cover));
    } catch {
      props.onUnsupported(true);
      return undefined;
    }
  });
  const moveTo = useEffectEvent((moving: LibreMap, target: Bbox) => {
    moving.flyTo({ ...cameraFor(target, size, cover), duration: MOVE_MS, animate: !still });
  });

  useEffect(() => {
    const opened = container.current && open(container.current);
    if (!opened) return;
    opened.on('style.load', () => setMap(opened));
    // A move by a single notch of the wheel ends without its `originalEvent`.
    let wasWheeled = false;
    opened.on('wheel', () => (wasWheeled = true));
    opened.on('moveend', ({ originalEvent }) => {
      reportView(opened, wasWheeled || !!originalEvent);
      wasWheeled = false;
    });
    opened.on('click', (event) => pressLine(event));
    return () => opened.remove();
  }, []);
  useEffect(() => {
    map?.setPadding(cover);
  }, [map, cover]);
  useEffect(() => {
    const credits = container.current?.querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right');
    credits?.style.setProperty('bottom', `${footing}px`);
  }, [map, footing]);
  useEffect(() => {
    if (map) moveTo(map, frame);
  }, [map, frame, cover]);
  useEffect(() => {
    if (map) fillSource(map, 'lines', lineFeatures(lines));
  }, [map, lines]);
  useEffect(() => {
    if (map) fillSource(map, 'circles', circleFeatures(circles ?? []));
  }, [map, circles]);

  return (
    <>
      <div ref={container} style={FILL} />
      {map &&
        pins.map((pin, at) => (
          <BrowserPin key={pin.id} map={map} pin={pin} zIndex={ABOVE_THE_SCALE + at} />
        ))}
      {map?.getSource('land') && view && <Ground map={map} view={view} />}
      {view && <ScaleBar view={view} width={size.width} bottom={footing} />}
    </>
  );
}
