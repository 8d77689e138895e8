import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, colours, radius, space, typography, type Kind } from '../../theme';
import { BackButton } from './BackButton';
import { Footer } from './Footer';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { KindBackdrop, TitleBar } from './TitleBar';

export interface Figure {
  value: string;
  label: string;
  icon?: IconName;
}

interface Props {
  kind: Kind;
  title: string;
  subtitle: string;
  figures: Figure[];
  actions?: ReactNode;
  /** Runs from edge to edge under the header. */
  map: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function FigurePanel({ figures }: Pick<Props, 'figures'>): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label, icon }) => (
        <View key={label} accessible style={styles.figure}>
          <View style={styles.value}>
            {icon && <Icon name={icon} size={16} colour={colours.amber} />}
            <Text variant="heading" centred>
              {value}
            </Text>
          </View>
          <Text variant="caption" centred>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A run or route in full. Its header scrolls away under a bar that keeps Back and the title. */
export function DetailPage(props: Props): ReactElement {
  const { kind, title, subtitle, figures, actions, map, footer, children } = props;
  const [collapsed, setCollapsed] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const barTitle = collapsed && (
    <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE} aria-hidden>
      {title}
    </Text>
  );
  return (
    <>
      <TitleBar kind={kind} title={barTitle} leading={<BackButton />} actions={actions} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setCollapsed(nativeEvent.contentOffset.y > typography.title.fontSize)
        }
        contentContainerStyle={!footer && { paddingBottom: bottom }}
      >
        <KindBackdrop kind={kind} style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="small">{subtitle}</Text>
          <FigurePanel figures={figures} />
        </KindBackdrop>
        <View style={styles.map}>{map}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.gutter,
    marginTop: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.shade,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  map: { height: 280 },
  content: { gap: space.gutter, padding: space.gutter },
});
