import { getClockTimeParts } from '@airport/domain/time';
import type { ReactElement } from 'react';

import { useSettings } from '../database/use-settings';
import { QuantityText, type QuantityTextProps } from './quantity-text';

interface ClockTimeProps extends Pick<QuantityTextProps, 'variant' | 'color'> {
  /** `YYYY-MM-DDTHH:mm`, already in the zone to display. */
  localDateTime: string;
}

export function ClockTime({ localDateTime, ...props }: ClockTimeProps): ReactElement {
  const { use24h } = useSettings();
  const { digits, dayPeriod } = getClockTimeParts(localDateTime, use24h);
  return <QuantityText amount={digits} unit={dayPeriod} {...props} />;
}
