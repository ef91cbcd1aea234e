import {
  createGreatCirclePath,
  getBearingDeg,
  getCompassPoint,
  getDistanceM,
  interpolateGreatCircle,
} from './great-circle';

const MIAMI = { lat: 25.7932, lon: -80.2906 };
const ST_THOMAS = { lat: 18.3373, lon: -64.9733 };

describe('getDistanceM', () => {
  it('measures one degree of the equator as 111 km', () => {
    expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 }) / 1000).toBeCloseTo(111, 0);
  });
});

describe('getBearingDeg', () => {
  it('is 270 due west', () => {
    expect(getBearingDeg({ lat: 0, lon: 0 }, { lat: 0, lon: -10 })).toBeCloseTo(270);
  });
});

describe('getCompassPoint', () => {
  it.each([
    [0, 'N'],
    [23, 'NE'],
    [133, 'SE'],
    [337, 'NW'],
    [359, 'N'],
  ])('names %i degrees %s', (headingDeg, expected) => {
    expect(getCompassPoint(headingDeg)).toBe(expected);
  });
});

describe('interpolateGreatCircle', () => {
  it('curves toward the pole', () => {
    expect(interpolateGreatCircle({ lat: 45, lon: -45 }, { lat: 45, lon: 45 }, 0.5)).toEqual({
      lat: expect.closeTo(54.74, 1),
      lon: expect.closeTo(0, 1),
    });
  });
});

describe('createGreatCirclePath', () => {
  it('starts at the origin', () => {
    expect(createGreatCirclePath(MIAMI, ST_THOMAS)[0]).toEqual({
      lat: expect.closeTo(25.7932, 3),
      lon: expect.closeTo(-80.2906, 3),
    });
  });

  it('ends at the destination', () => {
    expect(createGreatCirclePath(MIAMI, ST_THOMAS).at(-1)).toEqual({
      lat: expect.closeTo(18.3373, 3),
      lon: expect.closeTo(-64.9733, 3),
    });
  });

  it('continues past 180 degrees across the antimeridian', () => {
    expect(createGreatCirclePath({ lat: 35, lon: 170 }, { lat: 35, lon: -170 }).at(-1)?.lon).toBeCloseTo(
      190,
      1,
    );
  });
});
