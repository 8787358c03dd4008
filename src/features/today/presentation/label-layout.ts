import { clampToRange } from '@/infrastructure/numbers';

export const MAX_LABEL_SCALE = 1.3;

/** An upper bound for the average glyph of a caption. */
const CHARACTER_WIDTH = 8.2;
const LABEL_PADDING = 4;

export type PositionedLabel = Readonly<{ text: string; left: number; width: number }>;

export function estimateLabelWidth(text: string, fontScale: number): number {
  return text.length * CHARACTER_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE) + LABEL_PADDING;
}

/**
 * Centers each label on `centerX` within the chart, and drops any that would overlap an earlier
 * one, so `candidates` is in order of priority.
 */
export function layOutLabels<Candidate extends { text: string; centerX: number }>(
  candidates: readonly Candidate[],
  { chartWidth, fontScale }: { chartWidth: number; fontScale: number },
): (Candidate & PositionedLabel)[] {
  const labels: (Candidate & PositionedLabel)[] = [];
  for (const candidate of candidates) {
    const width = estimateLabelWidth(candidate.text, fontScale);
    const left = clampToRange(candidate.centerX - width / 2, { min: 0, max: chartWidth - width });
    const overlaps = labels.some(
      (other) => left < other.left + other.width && other.left < left + width,
    );
    if (!overlaps) labels.push({ ...candidate, left, width });
  }
  return labels;
}
