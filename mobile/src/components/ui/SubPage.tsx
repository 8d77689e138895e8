import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { BackButton } from './BackButton';
import { TitleBar } from './TitleBar';

/** A plain scrolling screen with a title and Back. */
export function SubPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <TitleBar title={title} leading={<BackButton />} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
});
