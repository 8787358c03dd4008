import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';

import { estimateLabelWidth, layOutLabels, MAX_LABEL_SCALE } from './label-layout';

const CHART = { chartWidth: 300, fontScale: 1 };
const ROUNDING_TOLERANCE = 1e-9;

const candidatesArbitrary = fc.array(
  fc.record({
    text: fc.string({ minLength: 1, maxLength: 14 }),
    centerX: fc.integer({ min: -20, max: 820 }),
  }),
);

const chartArbitrary = fc.record({
  chartWidth: fc.integer({ min: 200, max: 800 }),
  fontScale: fc.double({ min: 0.8, max: 3.5, noNaN: true }),
});

describe('estimateLabelWidth', () => {
  it('grows with the font scale up to MAX_LABEL_SCALE', () => {
    const maxWidth = estimateLabelWidth('17:00', MAX_LABEL_SCALE);

    expect(estimateLabelWidth('17:00', 1)).toBeLessThan(maxWidth);
    expect(estimateLabelWidth('17:00', 2)).toBe(maxWidth);
  });
});

describe('layOutLabels', () => {
  it('centers a label that has room', () => {
    const width = estimateLabelWidth('Now', 1);

    expect(layOutLabels([{ text: 'Now', centerX: 150 }], CHART)).toEqual([
      { text: 'Now', centerX: 150, left: 150 - width / 2, width },
    ]);
  });

  it('drops only the later of two overlapping labels', () => {
    const candidates = [
      { text: '12:00', centerX: 110 },
      { text: '11:00', centerX: 100 },
      { text: '18:00', centerX: 200 },
    ];

    expect(layOutLabels(candidates, CHART).map(({ text }) => text)).toEqual(['12:00', '18:00']);
  });

  it('keeps every label inside the chart', () => {
    const property = fc.property(candidatesArbitrary, chartArbitrary, (candidates, chart) => {
      for (const { left, width } of layOutLabels(candidates, chart)) {
        expect(left).toBeGreaterThanOrEqual(0);
        expect(left + width).toBeLessThanOrEqual(chart.chartWidth + ROUNDING_TOLERANCE);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never overlaps two labels', () => {
    const property = fc.property(candidatesArbitrary, chartArbitrary, (candidates, chart) => {
      const labels = layOutLabels(candidates, chart);
      let previousRight = -Infinity;
      for (const { left, width } of labels.sort((first, second) => first.left - second.left)) {
        expect(left).toBeGreaterThanOrEqual(previousRight);
        previousRight = left + width;
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
