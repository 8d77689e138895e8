import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { colours, radius, space } from '../../theme';
import type { Cover } from '../map/types';
import { Icon, IconButton, Tappable, Text } from '../ui';

interface Props {
  cover: Cover;
  /** Left out until the user has moved the map. */
  onSearchArea?: () => void;
  isLocating: boolean;
  onLocate: () => void;
}

/** The buttons that float over the map's uncovered part. */
export function MapButtons({ cover, onSearchArea, isLocating, onLocate }: Props): ReactElement {
  const text = useText().discover;
  return (
    <View style={[styles.layer, cover]}>
      {onSearchArea && (
        <Tappable onPress={onSearchArea} style={styles.search}>
          <View style={styles.pill}>
            <Icon name="refresh" size={16} colour={colours.page} />
            <Text variant="small" bold colour={colours.page}>
              {text.searchThisArea}
            </Text>
          </View>
        </Tappable>
      )}
      <IconButton
        icon="locate"
        shape="tile"
        label={text.myLocation}
        colour={isLocating ? colours.link : undefined}
        aria-busy={isLocating}
        onPress={onLocate}
        style={styles.locate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  search: { alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.text,
    boxShadow: `0 2px 8px ${colours.backdrop}`,
  },
  locate: { position: 'absolute', right: space.gutter, bottom: space.lg },
});
