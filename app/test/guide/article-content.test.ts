import { articleSchema } from '../../src/components/article/article-schema';
import { formatClockTemplate } from '../../src/components/article/clock-template';
import airportSections from '../../src/features/airport/airport-sections.json';
import topics from '../../src/features/explore/topics.json';

describe.each(Object.entries({ ...airportSections, ...topics }))('the article "%s"', (_id, article) => {
  it('matches the schema', () => {
    expect(articleSchema.safeParse(article).error).toBeUndefined();
  });

  it('writes every clock time as a template', () => {
    expect(JSON.stringify(article)).not.toMatch(/[^{\d]\d{1,2}:\d{2}/);
  });
});

it('bundles eight topics', () => {
  expect(Object.keys(topics)).toHaveLength(8);
});

it.each([
  [false, '6:00\u00A0AM to 11:30\u00A0PM'],
  [true, '06:00 to 23:30'],
])('formats clock templates with use24h=%s', (use24h, expected) => {
  expect(formatClockTemplate('{06:00} to {23:30}', use24h)).toBe(expected);
});
