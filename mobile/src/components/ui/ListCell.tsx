import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its cell has left a list that has shrunk, and FlashList 2.0
 * throws on its index. This cell reports only for the place that it holds now.
 */
export function ListCell({ onLayout, ...rest }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
