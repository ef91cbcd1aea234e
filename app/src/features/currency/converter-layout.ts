import { radii, spacing } from '../../theme/metrics';

export const AMOUNT_HEIGHT = 48;
export const SWAP_BUTTON_SIZE = 52;

/** The negative margins leave a gap of `spacing.sm` between the cards, and the button overlaps both. */
export const SWAP_BUTTON_LAYOUT = {
  zIndex: 1,
  alignSelf: 'flex-end',
  alignItems: 'center',
  justifyContent: 'center',
  width: SWAP_BUTTON_SIZE,
  height: SWAP_BUTTON_SIZE,
  marginVertical: (spacing.sm - SWAP_BUTTON_SIZE) / 2,
  marginRight: spacing.lg,
  borderRadius: radii.pill,
  borderWidth: 4,
} as const;
