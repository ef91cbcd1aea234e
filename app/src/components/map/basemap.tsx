import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '../../platform/platform-components';
import { usePlatformComponents } from '../../platform/platform-context';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MapPill } from './map-pill';
import { useBasemapStatus } from './use-basemap-status';

export const MAP_TRANSITION_DURATION_MS = 900;

type BasemapProps = Omit<
  MapViewProps,
  'colorScheme' | 'cameraTransitionDurationMs' | 'onLoad' | 'onLoadError'
>;

/** The platform's map, filling its parent, with the theme, Reduce Motion, "Offline" and "Map unavailable". */
export function Basemap({ markers, ...props }: BasemapProps): ReactElement {
  const { MapView } = usePlatformComponents();
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { problem, loadHandlers, mapKey } = useBasemapStatus();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]}>
      <MapView
        key={mapKey}
        colorScheme={colorScheme}
        cameraTransitionDurationMs={isMotionReduced ? 0 : MAP_TRANSITION_DURATION_MS}
        markers={
          isMotionReduced ? markers.map((marker) => ({ ...marker, transitionDurationMs: 0 })) : markers
        }
        {...loadHandlers}
        {...props}
      />
      {problem && (
        <View aria-live="polite" style={[styles.problem, { top: props.insets.top + spacing.sm }]}>
          <MapPill label={problem} tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
