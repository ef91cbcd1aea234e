import type { Place } from '@airport/domain/places';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { CATEGORY_APPEARANCES } from './place-categories';
import type { PlaceCluster } from './place-clusters';

const LABEL_HEIGHT = 26;
const SMALL_SIZE = 30;

interface PlaceMarkerProps {
  place: Place;
  variant: 'small' | 'large' | 'labeled';
}

/** Hidden from screen readers, for which the list has the same places. */
export function PlaceMarker({ place, variant }: PlaceMarkerProps): ReactElement {
  const styles = useStyles();
  const { icon, color } = CATEGORY_APPEARANCES[place.category];
  const size = variant === 'small' ? SMALL_SIZE : MIN_TOUCH_SIZE;
  return (
    <View aria-hidden style={[styles.marker, variant === 'labeled' && styles.labeledMarker]}>
      {variant === 'labeled' && (
        <View style={styles.label}>
          <Text variant="label" color="onInverseSurface" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {place.name}
          </Text>
        </View>
      )}
      <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
        <Icon icon={icon} color="onHero" size={size / 2} />
      </View>
    </View>
  );
}

export function ClusterMarker({ cluster }: { cluster: PlaceCluster }): ReactElement {
  const styles = useStyles();
  const { color } = CATEGORY_APPEARANCES[cluster[0].category];
  return (
    <View aria-hidden style={styles.marker}>
      <View style={[styles.circle, { width: SMALL_SIZE, height: SMALL_SIZE, backgroundColor: color }]}>
        <Text weight="semibold" color="onHero" allowFontScaling={false}>
          {cluster.length}
        </Text>
      </View>
    </View>
  );
}

export function DeviceMarker(): ReactElement {
  const styles = useStyles();
  return <View aria-hidden style={[styles.circle, styles.device]} />;
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // The padding mirrors the label, which keeps the circle centered on the coordinates.
  labeledMarker: { paddingBottom: LABEL_HEIGHT + spacing.xs },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 280,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
  },
  device: { width: 18, height: 18, borderWidth: 3, backgroundColor: colors.info },
}));
