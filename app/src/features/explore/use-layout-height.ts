import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and its `onLayout` handler. The empty layout of a hidden screen is ignored. */
export function useLayoutHeight(estimatedHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimatedHeight);

  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setHeight(layout.height);
  }

  return [height, measureHeight];
}
