import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { Icon } from '../icon';

interface PackingCounts {
  itemCount: number;
  checkedCount: number;
}

function isFullyPacked({ itemCount, checkedCount }: PackingCounts): boolean {
  return itemCount > 0 && checkedCount === itemCount;
}

/** Returns "3 of 8 packed", "All packed" or "No items yet". */
export function formatPackingProgress(counts: PackingCounts): string {
  if (counts.itemCount === 0) return 'No items yet';
  return isFullyPacked(counts) ? 'All packed' : `${counts.checkedCount} of ${counts.itemCount} packed`;
}

/** Decorative: `formatPackingProgress` gives the same information as text. */
export function PackingProgressRing({ counts, size }: { counts: PackingCounts; size: number }): ReactElement {
  const { colors } = useTheme();
  const isComplete = isFullyPacked(counts);
  const strokeWidth = size / 8;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.border} />
        {counts.checkedCount > 0 && (
          <Circle
            {...circleProps}
            stroke={isComplete ? colors.success : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * counts.checkedCount) / counts.itemCount, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {isComplete && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Icon icon={Check} color="success" size={size * 0.45} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
