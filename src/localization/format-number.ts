import { roundToDecimals } from '@/infrastructure/numbers';

/** At most one decimal, a true minus sign, and never "−0". */
export function formatNumber(value: number): string {
  const magnitude = roundToDecimals(Math.abs(value), 1);
  return value < 0 && magnitude > 0 ? `−${magnitude}` : String(magnitude);
}

export function formatSignedNumber(value: number): string {
  const text = formatNumber(value);
  return value > 0 && text !== '0' ? `+${text}` : text;
}
