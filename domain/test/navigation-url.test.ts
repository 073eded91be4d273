import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildNavigationUrl, sortByDistance, toDestination } from '../navigation-url';

const CADIZ = { lat: 36.5, lon: -6.25, label: 'Parking' };

describe('buildNavigationUrl', () => {
  it.each(['android', 'ios', 'web'])('writes decimal points on %s', (platform) => {
    expect(buildNavigationUrl(CADIZ, platform)).toContain('36.5000000,-6.2500000');
  });

  it.each(['android', 'ios', 'web'])('writes no exponent on %s', (platform) => {
    expect(buildNavigationUrl({ ...CADIZ, lon: 0.0000005 }, platform)).toContain(',0.0000005');
  });

  it('escapes the label on Android', () => {
    expect(buildNavigationUrl({ ...CADIZ, label: 'Gate (N) & P' }, 'android')).toBe(
      'geo:36.5000000,-6.2500000?q=36.5000000,-6.2500000(Gate%20%28N%29%20%26%20P)'
    );
  });

  it('keeps the destination on Android, whatever the label holds', () => {
    const urlPattern = /^geo:36\.50*,-6\.250*\?q=36\.50*,-6\.250*\(([^()&#?= ]*)\)$/;
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (label) => {
        const match = urlPattern.exec(buildNavigationUrl({ ...CADIZ, label }, 'android'));
        expect(match && decodeURIComponent(match[1] ?? '')).toBe(label);
      }),
      { seed: 1 }
    );
  });

  it('gives iOS the coordinates and no label to search for', () => {
    expect(buildNavigationUrl(CADIZ, 'ios')).toBe(
      'https://maps.apple.com/?daddr=36.5000000,-6.2500000'
    );
  });
});

describe('toDestination', () => {
  it('names an unlabelled entrance by its kind', () => {
    expect(toDestination({ lat: 1, lon: 2, label: '', kind: 'gate' }).label).toBe('Gate');
  });
});

describe('sortByDistance', () => {
  const far = { lat: 0, lon: 178 };
  const near = { lat: 0, lon: -179.9 };

  it('puts the nearest first, also across the 180th meridian', () => {
    expect(sortByDistance([far, near], { lat: 0, lon: 179.9 })).toEqual([near, far]);
  });

  it('keeps the order with no origin', () => {
    expect(sortByDistance([far, near], null)).toEqual([far, near]);
  });
});
