import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colours, radius, space } from '../../theme';
import { Notice, type NoticeProps } from './Notice';

const SHOWN_FOR_MS = 5000;
/** Clears the tab bar with its advertisement, and a screen's footer button. */
const ABOVE_BOTTOM = 124;

const useToast = create<{ toast: NoticeProps | null }>(() => ({ toast: null }));

function dismissToast(): void {
  useToast.setState({ toast: null });
}

export function showToast(toast: NoticeProps): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { action } = toast;
  const actAndDismiss = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View style={[styles.host, { bottom: bottom + ABOVE_BOTTOM }, !action && styles.passive]}>
      <Notice {...toast} action={action && { ...action, onPress: actAndDismiss }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    borderRadius: radius.md,
    boxShadow: `0 4px 16px ${colours.backdrop}`,
  },
  passive: { pointerEvents: 'none' },
});
