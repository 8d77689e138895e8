import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useRef, type ReactElement } from 'react';
import { Pin } from '../PinFace';
import type { MapPin } from '../types';

interface Props {
  map: LibreMap;
  pin: MapPin;
  zIndex: number;
}

/**
 * MapLibre moves the inner element onto the map and keeps it in place; React only ever removes the
 * outer one. A portal would add a hundred event listeners to each pin.
 */
export function BrowserPin({ map, pin, zIndex }: Props): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const { lat, lng } = pin.position;
  useEffect(() => {
    const marker = new Marker({ element: holder.current ?? undefined });
    marker.setLngLat({ lat, lng }).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng]);
  return (
    <div hidden>
      <div ref={holder} style={{ zIndex, pointerEvents: 'none' }}>
        <Pin pin={pin} />
      </div>
    </div>
  );
}
