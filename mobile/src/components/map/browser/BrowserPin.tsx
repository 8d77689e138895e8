import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pin } from '../PinFace';
import type { MapPin } from '../types';

interface Props {
  map: LibreMap;
  pin: MapPin;
  zIndex: number;
}

/** MapLibre keeps the element in place; React draws the pin into it. */
export function BrowserPin({ map, pin, zIndex }: Props): ReactElement {
  const [element] = useState(() => {
    const holder = document.createElement('div');
    holder.style.pointerEvents = 'none';
    return holder;
  });
  const { lat, lng } = pin.position;
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng]);
  useEffect(() => element.style.setProperty('z-index', String(zIndex)), [element, zIndex]);
  return createPortal(<Pin pin={pin} />, element);
}
