import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '../components/ui';
import { AdBanner } from '../device/AdBanner';
import { useAccount } from '../hooks/account';
import { useText } from '../i18n';
import { BAR_FONT_SCALE, colours, radius, space } from '../theme';
import type { TabParams } from './screenParams';
import { tabBarPlace } from './tabBarPlace';

const TABS = {
  MyRuns: { icon: 'walk', hasAd: true },
  Discover: { icon: 'compass', hasAd: true },
  Settings: { icon: 'settings', hasAd: false },
} as const satisfies Record<keyof TabParams, unknown>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const text = useText();
  const { isPro } = useAccount();
  const tabs = state.routes.map(({ key, name }, index) => ({
    ...TABS[name as keyof TabParams],
    key,
    name: name as keyof TabParams,
    active: index === state.index,
  }));
  return (
    <View style={tabBarPlace.style}>
      {tabs[state.index]?.hasAd && <AdBanner isPro={isPro} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ key, name, icon, active }) => {
          const colour = active ? colours.text : colours.placeholder;
          const open = (): void => {
            // A list scrolls to its top on this event.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable key={key} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
              <Icon name={active ? icon : `${icon}-outline`} size={24} colour={colour} />
              <Text
                variant="caption"
                bold={active}
                colour={colour}
                maxFontSizeMultiplier={BAR_FONT_SCALE}
              >
                {text.common.tabs[name]}
              </Text>
              <View style={[styles.dot, active && styles.activeDot]} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colours.panel },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  dot: { width: 4, height: 4, borderRadius: radius.round },
  activeDot: { backgroundColor: colours.text },
});
