export const today = {
  now: 'Now',
  changedRug: 'I changed the rug',
  log: 'Log',
  addRugs: 'Add your rugs',
  addRugsHint: 'Answers will name the one to fetch',
  periods: { day: 'Day', night: 'Night', tonight: 'Tonight', tomorrow: 'Tomorrow' },
  periodsFromManual:
    'From the weather you entered. The night uses your overnight low with the same wind and rain.',
  upgradeTitle: 'Plan the day and night',
  upgradeBody: 'Hour by hour and the week ahead, with Pro',
  disclaimer: 'General guidance, not veterinary advice.',
  formatPeriodWarning: (period: string, warning: string) => `${period}. ${warning}`,
  formatFeelsLike: (temperature: string) => `feels like ${temperature}`,
};

export const hourlyChart = {
  title: 'Next 24 hours',
  subtitle: 'Feels-like and rug weight in grams',
  now: 'Now',
  noData: 'No forecast',
  manualReading: 'You’re using weather you entered, so there is no hour-by-hour view or plan.',
  noForecast: 'The hour-by-hour view and plan appear once Withers has a recent hourly forecast.',
  formatRange: (low: string, lowTime: string, high: string, highTime: string) =>
    `Feels coldest, ${low}, at ${lowTime} and mildest, ${high}, at ${highTime}.`,
  formatSegment: (start: string, end: string, rug: string) => `${start} to ${end}: ${rug}.`,
};

export const turnoutPlan = {
  question: 'Can’t get back until',
  timeLabel: 'Time you’re back',
  suitsThroughout: 'Suits the whole time',
  incompleteForecast: 'The forecast doesn’t cover every hour until then. Try an earlier time.',
  recordActions: {
    put_on: 'I put this on',
    change: 'I changed to this',
    take_off: 'I took the rug off',
    leave: 'Leave as is until then',
  },
  recorded: 'Recorded',
  mismatches: {
    too_cool: 'Too cool',
    slightly_too_cool: 'A little cool',
    too_warm: 'Too warm',
    slightly_too_warm: 'A little warm',
  },
  formatMismatchUntil: (mismatch: string, end: string) => `${mismatch} until ${end}`,
  formatMismatchBetween: (mismatch: string, start: string, end: string) =>
    `${mismatch} from ${start} to ${end}`,
};

export const comfortGuide = {
  title: 'Is my horse comfortable?',
  rowHint: 'How to check under the rug',
  checkTitle: 'Feel behind the withers',
  checkBody:
    'Slide a bare hand under the rug, just behind the withers. Comfortably warm and dry is right. Ears and legs are a poor guide.',
  coldTitle: 'Too cold',
  coldBody: 'Cool skin under the rug, shivering, a tucked-up stance, or coat standing on end.',
  warmTitle: 'Too warm',
  warmBody: 'Damp or hot under the rug, fast breathing, restlessness, or rubbing at the rug.',
  methodTitle: 'How the answer is worked out',
  methodBody:
    'Wind and a wet coat lower the temperature your horse feels; shelter and sun help. Clip, type, age and condition set a comfort range. The further below it the weather feels, the heavier the rug.',
  limitsTitle: 'Who it doesn’t cover',
  limitsBody:
    'Young foals, donkeys and sick horses have different needs. Ask your vet about them, and whenever you are worried.',
};
