import { useMemo } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import type { Cover } from '../map/types';
import { useSize } from '../map/useSize';
import { uncovered, type Size } from '../map/viewport';
import type { SheetStop } from './ResultsSheet';
import { SEARCH_BAR_HEIGHT } from './SearchLayer';

/** The sheet's header alone. */
const LOW_HEIGHT = 72;
const HALF_SHARE = 0.42;

export interface DiscoverLayout {
  heights: Record<SheetStop | 'screen', number>;
  /** With the sheet half open. It stays so at the other stops, or the map would jump. */
  cover: Cover;
  /** The size of the map's uncovered part. */
  open: Size;
}

export function useDiscoverLayout(): [DiscoverLayout, (event: LayoutChangeEvent) => void] {
  const [measured, measure] = useSize();
  const window = useWindowDimensions();
  const { width, height } = measured ?? window;
  const top = useSafeAreaInsets().top + SEARCH_BAR_HEIGHT;
  const layout = useMemo(() => {
    const cover = { top, bottom: Math.round(height * HALF_SHARE) };
    const full = height - top - space.xs;
    return {
      heights: { low: LOW_HEIGHT, half: cover.bottom, full, screen: height },
      cover,
      open: uncovered({ width, height }, cover),
    };
  }, [width, height, top]);
  return [layout, measure];
}
