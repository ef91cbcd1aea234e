import { z } from 'zod';

import { airportSectionIdSchema, articleSchema } from '../../components/article/article-schema';
import sectionsJson from './airport-sections.json';

export const AIRPORT_SECTIONS = z.record(airportSectionIdSchema, articleSchema).parse(sectionsJson);
