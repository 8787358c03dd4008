import { createContext, use } from 'react';

import type { DateFormats } from './date-formats';

export const DateFormatsContext = createContext<DateFormats | null>(null);

export function useDateFormats(): DateFormats {
  const formats = use(DateFormatsContext);
  if (!formats) throw new Error('useDateFormats was called outside a DateFormatsContext provider.');
  return formats;
}
