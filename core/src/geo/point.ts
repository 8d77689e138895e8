export interface LatLng {
  lat: number;
  lng: number;
}

export interface RoutePoint extends LatLng {
  altM?: number;
  /** Milliseconds since 1970. Never leaves the device. */
  t?: number;
  /** The way to this point was not run: it adds no distance or ascent, and no line is drawn. */
  gap?: boolean;
}

/** The stretches that were run without a break, each drawn as one line. */
export function splitAtGaps<Point extends RoutePoint>(points: readonly Point[]): Point[][] {
  const stretches: Point[][] = [];
  let current: Point[] | undefined;
  for (const point of points) {
    if (!current || point.gap) stretches.push((current = []));
    current.push(point);
  }
  return stretches;
}

/** Filters a line. A dropped point's `gap` passes to the next kept one, so a pause stays a pause. */
export function keepPoints(
  points: readonly RoutePoint[],
  isKept: (point: RoutePoint, index: number, lastKept: RoutePoint | undefined) => boolean,
): RoutePoint[] {
  const kept: RoutePoint[] = [];
  let lastKept: RoutePoint | undefined;
  let droppedGap = false;
  points.forEach((point, index) => {
    if (isKept(point, index, lastKept)) {
      lastKept = droppedGap && lastKept ? { ...point, gap: true } : point;
      kept.push(lastKept);
      droppedGap = false;
    } else if (point.gap) {
      droppedGap = true;
    }
  });
  return kept;
}
