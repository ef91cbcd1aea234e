import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 280;

interface CompactLayout {
  /** A small phone, or enlarged text: secondary labels should give way. */
  isNarrow: boolean;
  /** Text is so large that columns should become rows. */
  isStacked: boolean;
}

export function useCompactLayout(): CompactLayout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return { isNarrow: scaledWidth < NARROW_WIDTH, isStacked: scaledWidth < LARGE_TEXT_WIDTH };
}
