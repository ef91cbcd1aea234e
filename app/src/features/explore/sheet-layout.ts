export const SHEET_INDEXES = { collapsed: 0, half: 1, expanded: 2 } as const;

/** Keeps the handle above the tallest ad. */
const COLLAPSED_HEIGHT = 170;
const HALF_HEIGHT_FRACTION = 0.48;

export interface SheetLayout {
  /** The sheet's height at each of `SHEET_INDEXES`. */
  snapPoints: [number, number, number];
  /** The expanded sheet leaves this as at half height, so the camera does not move while the map is hidden. */
  mapBottomInset: number;
  /** Height of the sheet's content that is below the screen. */
  hiddenHeight: number;
}

export function getSheetLayout(
  screenHeight: number,
  controlsHeight: number,
  sheetIndex: number,
): SheetLayout {
  const halfHeight = Math.round(screenHeight * HALF_HEIGHT_FRACTION);
  const expandedHeight = screenHeight - controlsHeight;
  const snapPoints: SheetLayout['snapPoints'] = [COLLAPSED_HEIGHT, halfHeight, expandedHeight];
  const sheetHeight = snapPoints[sheetIndex] ?? halfHeight;
  return {
    snapPoints,
    mapBottomInset: Math.min(sheetHeight, halfHeight),
    hiddenHeight: expandedHeight - sheetHeight,
  };
}
