import { z } from 'zod';

import { isKnownTimeZone } from './time-zone';

export const instantSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();
export const timeZoneSchema = z.string().refine(isKnownTimeZone, 'Expected an IANA time zone name');
