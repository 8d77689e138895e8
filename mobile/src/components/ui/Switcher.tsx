import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BAR_FONT_SCALE, colours, radius, space } from '../../theme';
import type { Choice, ChoiceProps } from './choices';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> extends ChoiceProps<Value> {
  choices: readonly (Choice<Value> & { icon: IconName })[];
}

/** Tabs under a title bar, which choose what the list shows. */
export function Switcher<Value>(props: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {props.choices.map(({ value, label, icon }) => {
        const active = value === props.value;
        const colour = active ? colours.link : colours.mutedText;
        return (
          <Tappable
            key={label}
            role="tab"
            aria-selected={active}
            onPress={() => props.onChange(value)}
            style={[styles.tab, active && styles.active]}
          >
            <Icon name={icon} size={16} colour={colour} />
            <Text variant="small" bold colour={colour} maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: space.gutter },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  active: { backgroundColor: colours.activeTint, borderColor: colours.link },
});
