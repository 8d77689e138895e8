import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, colours, kindColours, space, TOUCH_TARGET, type Kind } from '../../theme';
import { Text } from './Text';

/** The gradient runs sideways, so two of them stacked read as one. */
export function KindBackdrop({ kind, ...rest }: ViewProps & { kind?: Kind }): ReactElement {
  const stops = kind ? kindColours[kind].gradient : ([colours.panel, colours.panel] as const);
  return <LinearGradient colors={stops} start={[0, 0]} end={[1, 0]} {...rest} />;
}

interface Props {
  title: ReactNode;
  kind?: Kind;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Goes under the title, on the same bar. */
  children?: ReactNode;
}

/** The top of a screen, clear of the status bar. */
export function TitleBar({ title, kind, leading, actions, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KindBackdrop kind={kind} style={{ paddingTop: top }}>
      <View style={styles.row}>
        {leading}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={leading ? 'heading' : 'title'}
              maxFontSizeMultiplier={BAR_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </KindBackdrop>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
