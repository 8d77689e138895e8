import type { Bbox, LatLng, RoutePoint } from '@running-routes/core/geo';

export interface MapLine {
  id: string;
  points: readonly RoutePoint[];
  colour: string;
  width: number;
  dashed?: boolean;
}

export interface MapPin {
  id: string;
  position: LatLng;
  /** Read out by screen readers. */
  label: string;
  colour: string;
  size: number;
  /** Written on the pin: a count or a distance. */
  number?: number;
  selected?: boolean;
  onPress?: () => void;
}

export interface MapCircle {
  centre: LatLng;
  radiusM: number;
}

/** How far bars and sheets reach over the map, in points. */
export interface Cover {
  top: number;
  bottom: number;
}

export const UNCOVERED: Cover = { top: 0, bottom: 0 };

/** Later lines and pins lie on top of earlier ones. */
export interface MapProps {
  /** Read out by screen readers. */
  label: string;
  /** The map moves to fit this box into its uncovered part whenever it is given a new one. */
  frame: Bbox;
  cover?: Cover;
  /** Where the scale and credits stand above the map's foot, if not on `cover.bottom`. */
  footing?: number;
  lines: readonly MapLine[];
  pins: readonly MapPin[];
  circles?: readonly MapCircle[];
  /** A still map takes no touches, so the page around it can scroll. */
  still?: boolean;
  onLinePress?: (id: string) => void;
  /** The map came to rest. `view` is its uncovered part. */
  onViewChange?: (view: Bbox, movedByUser: boolean) => void;
}
