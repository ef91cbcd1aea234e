import type { Coordinates } from '@airport/domain/geography';
import type { ComponentType, ReactElement } from 'react';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Drawn centered on `coordinates`. Later markers are drawn above earlier ones. */
  content: ReactElement;
  /** Time over which the marker moves to changed `coordinates`. Defaults to 0. */
  transitionDurationMs?: number;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
  isDotted?: boolean;
}

/** The map fills its parent and always points north. */
export interface MapViewProps {
  /** The map moves whenever these values change, and also when they follow null. Null leaves it to the user. */
  camera: MapCamera | null;
  cameraTransitionDurationMs: number;
  /** Points that overlays cover. The camera centers on the remaining area, and the attribution stays inside it. */
  insets: { top: number; bottom: number };
  detailLevel: 'minimal' | 'detailed';
  colorScheme: 'light' | 'dark';
  markers: MapMarker[];
  lines: MapLine[];
  isInteractive: boolean;
  /** The basemap has been drawn. */
  onLoad: () => void;
  /** The basemap failed. Markers and lines must remain visible, on a grey ground. */
  onLoadError: () => void;
  /** The user panned or zoomed. */
  onUserGesture?: () => void;
  /** A camera movement ended at `zoom`. */
  onZoomChange?: (zoom: number) => void;
}

/** The system picker, shown while mounted: a dialog on Android, a bottom sheet with Cancel and Done on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. A wall-clock value: the device's zone and DST must not shift it. */
  value: string;
  minimumDate?: string;
  use24h: boolean;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface AdBannerProps {
  /** An ad is ready to be seen. Never called without consent or when loading fails. */
  onLoad: () => void;
}

export interface PlatformComponents {
  AdBanner: ComponentType<AdBannerProps>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
