import { decodePreview, offsetFrom, splitAtGaps } from '@running-routes/core/geo';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { kindColours, type Kind } from '../../theme';

const CANVAS = 100;
const DRAWING = 76;

/** The line as an SVG path, north up and undistorted, in the middle of the canvas. */
function outline(preview: string): string {
  const points = decodePreview(preview);
  const [start] = points;
  if (!start) return '';
  const flat = points.map((point) => ({ ...point, ...offsetFrom(start, point) }));
  const [xs, ys] = [flat.map(({ eastM }) => eastM), flat.map(({ northM }) => -northM)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = DRAWING / Math.max(right - left, bottom - top, 1);
  const place = (value: number, min: number, max: number): string =>
    (CANVAS / 2 + (value - (min + max) / 2) * scale).toFixed(1);
  return splitAtGaps(flat)
    .map((stretch) =>
      stretch.map((p) => `${place(p.eastM, left, right)} ${place(-p.northM, top, bottom)}`),
    )
    .map((corners) => `M${corners.join('L')}`)
    .join('');
}

interface Props {
  /** See `encodePreview`. */
  preview: string;
  kind: Kind;
  size: number;
}

export const RoutePreview = memo(function RoutePreview(props: Props): ReactElement {
  const { preview, kind, size } = props;
  return (
    <View aria-hidden testID="route-preview">
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
        <Path
          d={outline(preview)}
          fill="none"
          stroke={kindColours[kind].line}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
