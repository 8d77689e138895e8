import type { Bbox, LatLng } from '@running-routes/core/geo';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../device/backButton';
import { useEscapeKey } from '../../device/escapeKey';
import { hasOnScreenKeyboard } from '../../device/onScreenKeyboard';
import { useText } from '../../i18n';
import { rememberSearch, type RecentSearch } from '../../stores/discover';
import { BAR_FONT_SCALE, colours, CONTROL_HEIGHT, space, TOUCH_TARGET } from '../../theme';
import { FilterChips } from '../filters';
import { Icon, IconButton, Input } from '../ui';
import { RecentSearches } from './RecentSearches';
import { Suggestions } from './Suggestions';

/** The closed bar and its chips, below the status bar. */
export const SEARCH_BAR_HEIGHT = space.md + CONTROL_HEIGHT + space.xs + TOUCH_TARGET;
const LONGEST_SEARCH = 100;
/** Fades the map under the status bar and the controls. */
const SCRIM = [colours.page, `${colours.page}00`] as const;

interface Props {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** What the closed bar says. */
  placeName: string | undefined;
  near: LatLng | undefined;
  filterControl: ReactNode;
  onPlace: (name: string, bbox: Bbox) => void;
  onRoute: (routeId: string) => void;
}

/** The bar over the map. While it is typed in, its suggestions cover the screen. */
export function SearchLayer(props: Props): ReactElement {
  const { isOpen, onOpenChange, placeName = '', near, filterControl, onPlace, onRoute } = props;
  const text = useText().discover.search;
  const { top } = useSafeAreaInsets();
  const input = useRef<TextInput>(null);
  const [entry, setEntry] = useState({ value: '', isSubmitted: false });
  const open = (): void => onOpenChange(true);
  const type = (value: string): void => {
    setEntry({ value, isSubmitted: false });
    open();
  };
  const submit = (): void => {
    setEntry({ ...entry, isSubmitted: true });
    open();
  };
  const typed = entry.value.trim();

  const close = useCallback(() => {
    if (hasOnScreenKeyboard) input.current?.blur();
    else input.current?.focus();
    setEntry({ value: '', isSubmitted: false });
    onOpenChange(false);
  }, [onOpenChange]);
  useBackButton(isOpen ? close : undefined);
  useEscapeKey(isOpen ? close : undefined);

  const pick = (search: RecentSearch): void => {
    rememberSearch(search);
    if ('bbox' in search) {
      close();
      onPlace(search.name, search.bbox);
    } else {
      // The suggestions stay, for the way back.
      Keyboard.dismiss();
      onRoute(search.routeId);
    }
  };
  const clear = (): void => {
    type('');
    input.current?.focus();
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, isOpen && styles.open]}>
      <LinearGradient colors={SCRIM} style={[styles.scrim, { height: top + SEARCH_BAR_HEIGHT }]} />
      <View style={[styles.bar, { paddingTop: top + space.md }, isOpen && styles.openBar]}>
        {isOpen && <IconButton icon="chevron-back" label={text.close} onPress={close} />}
        <View style={styles.field}>
          <Input
            ref={input}
            role="searchbox"
            label={text.label}
            placeholder={text.label}
            value={isOpen ? entry.value : placeName}
            // The Tab key must be able to pass through on its way to the map and the list.
            {...(hasOnScreenKeyboard ? { onFocus: open } : { onPointerDown: open })}
            onChangeText={type}
            onSubmitEditing={submit}
            maxLength={LONGEST_SEARCH}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            enterKeyHint="search"
            autoCorrect={false}
            autoComplete="off"
            leading={<Icon name="search" colour={colours.placeholder} />}
            trailing={
              entry.value !== '' && (
                <IconButton
                  icon="close-circle"
                  shape="bare"
                  colour={colours.placeholder}
                  label={text.clear}
                  onPress={clear}
                  style={styles.clear}
                />
              )
            }
          />
        </View>
        {!isOpen && filterControl}
      </View>
      {isOpen ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
          {typed !== '' && (
            <Suggestions typed={typed} near={near} isSubmitted={entry.isSubmitted} onPick={pick} />
          )}
          <RecentSearches prompts={typed === ''} onPick={pick} />
        </ScrollView>
      ) : (
        <FilterChips tab="discover" />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'box-none' },
  open: { pointerEvents: 'auto', backgroundColor: colours.page },
  scrim: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  openBar: { paddingBottom: space.md, backgroundColor: colours.panel },
  field: { flex: 1 },
  clear: { marginRight: -space.md },
  suggestions: { gap: space.gutter, padding: space.gutter },
});
