import { Dimensions } from 'react-native';
import { fontScale } from '../../device/fontScale';
import { COLUMN_WIDTH } from '../../theme';

/** In points at the usual text size. */
const ROOMY_WIDTH = 280;

/** Text is so large for this screen that long words need its whole width. */
export function isCramped(): boolean {
  return Math.min(Dimensions.get('window').width, COLUMN_WIDTH) / fontScale() < ROOMY_WIDTH;
}
