import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { BackButton } from './BackButton';
import { Footer } from './Footer';
import { TitleBar } from './TitleBar';

interface Props {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A plain scrolling screen with a title and Back. */
export function SubPage({ title, footer, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <TitleBar title={title} leading={<BackButton />} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottom + space.gutter },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
});
