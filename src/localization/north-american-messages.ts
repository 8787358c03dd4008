import { BRITISH_MESSAGES as british, type Messages } from './british-messages';

/** Overrides only the sentences that differ from the British catalog. */
export const NORTH_AMERICAN_MESSAGES: Messages = {
  ...british,
  billing: {
    ...british.billing,
    features: {
      ...british.billing.features,
      forecast: '7-day blanket forecast',
      wardrobe: 'Your own blankets',
      log: 'Blanket log',
    },
    featureSummaries: {
      ...british.billing.featureSummaries,
      periods: 'Blanket before evening, hour by hour',
      wardrobe: 'Answers name the blanket to grab',
    },
    promptTitles: {
      ...british.billing.promptTitles,
      forecast: 'See the week’s blankets',
      wardrobe: 'Name the blanket to grab',
    },
    promptBodies: {
      ...british.billing.promptBodies,
      horses: 'Pro gives each horse its own answer, and you one chore list for the barn.',
      forecast: 'Pro shows which blanket each of the next 7 days and nights will need.',
      wardrobe: 'With Pro, add the blankets you own and every answer picks one of them.',
      reminders: 'Pro reminds you every day to flip, change or check a blanket.',
    },
    purchaseCancelled: 'Purchase canceled. You haven’t been charged.',
    inactive: 'More horses, your blankets, the week ahead',
  },
  comfortGuide: {
    ...british.comfortGuide,
    rowHint: 'How to check under the blanket',
    checkBody:
      'Slide a bare hand under the blanket, just behind the withers. Comfortably warm and dry is right. Ears and legs are a poor guide.',
    coldBody:
      'Cool skin under the blanket, shivering, a tucked-up stance, or coat standing on end.',
    warmBody:
      'Damp or hot under the blanket, fast breathing, restlessness, or rubbing at the blanket.',
    methodBody:
      'Wind and a wet coat lower the temperature your horse feels; shelter and sun help. Clip, type, age and condition set a comfort range. The further below it the weather feels, the heavier the blanket.',
  },
  forecast: {
    ...british.forecast,
    noDataBody:
      'Fetch the forecast when you have signal. It then stays on this phone for the barn.',
  },
  horseEditor: {
    ...british.horseEditor,
    clips: { ...british.horseEditor.clips, full: 'Body clip' },
    breeds: {
      ...british.horseEditor.breeds,
      native_pony: 'Hardy pony',
      cob_draught: 'Cob or draft',
    },
    breedExamples: { ...british.horseEditor.breedExamples, cob_draught: 'Percheron, Belgian' },
    shelterRequired: 'Choose the shelter in the pasture',
    shelters: { ...british.horseEditor.shelters, built: 'Run-in or stall' },
    shelterExamples: { ...british.horseEditor.shelterExamples, none: 'An open pasture' },
    stabledAtNight: 'In a stall at night',
    coatColor: 'Coat color',
    coatColors: { ...british.horseEditor.coatColors, grey: 'Gray' },
    currentRug: 'Which blanket is on now?',
  },
  horses: { ...british.horses, emptyBody: 'Add your horse to find out which blanket to put on.' },
  hourlyChart: {
    ...british.hourlyChart,
    subtitle: 'Feels-like and blanket weight in grams',
  },
  log: {
    ...british.log,
    rug: 'Blanket worn',
    formatRugsEarlier: (difference) => `Blankets go on ${difference} sooner than usual.`,
    formatRugsLater: (difference) => `Blankets go on ${difference} later than usual.`,
  },
  onboarding: {
    ...british.onboarding,
    headline: 'The right blanket,\nevery morning',
    offlineBenefit: 'Works at the barn with no signal',
    locationHeadline: 'What’s the weather at your barn?',
  },
  place: {
    ...british.place,
    gpsExplanation:
      'The forecast follows your phone. If you often check from home or work, a fixed place keeps it on the barn.',
    coordinatesHint: 'Press and hold the barn in a maps app, then paste the two numbers here.',
  },
  privacy: {
    ...british.privacy,
    deviceBody:
      'Withers has no server and no account. Your horses, blankets, log and reminders are stored only here. They are left out of phone backups.',
  },
  reasons: {
    ...british.reasons,
    aboveComfort: 'Too warm for any blanket',
    stabled: 'In a stall, so wind and rain aren’t counted',
  },
  reminders: {
    ...british.reminders,
    emptyBody: 'Get a nudge every day when it’s time to flip, change or check a blanket.',
    typeDescriptions: {
      ...british.reminders.typeDescriptions,
      flip: 'Take the blanket off and refit it',
      change: 'Swap between day and night blankets',
    },
    notificationBodies: {
      flip: 'Time to take the blanket off and refit it.',
      change: 'Time to change the blanket. Open Withers to see which one.',
      check: 'Time to check under the blanket, behind the withers.',
    },
  },
  rugs: {
    ...british.rugs,
    weightClasses: { ...british.rugs.weightClasses, none: 'No blanket' },
    ownedHeading: 'Your blankets',
    wearingNothing: 'Wearing no blanket',
    formatWearingNothingSince: (time) => `Wearing no blanket since ${time}`,
    formatNoRugRecorded: (name) => `${name} has no blanket on`,
  },
  settings: {
    ...british.settings,
    yardHeading: 'Your barn',
    deleteAllBody:
      'Every horse, blanket, log entry, reminder and setting is removed from this phone. This can’t be undone.',
    formatRugCount: (count) => (count === 1 ? '1 blanket' : `${count} blankets`),
  },
  today: {
    ...british.today,
    changedRug: 'I changed the blanket',
    addRugs: 'Add your blankets',
    addRugsHint: 'Answers will name the one to grab',
  },
  turnoutPlan: {
    ...british.turnoutPlan,
    recordActions: { ...british.turnoutPlan.recordActions, take_off: 'I took the blanket off' },
  },
  verdict: {
    ...british.verdict,
    actions: {
      ...british.verdict.actions,
      put_on: 'Put a blanket on',
      take_off: 'Take the blanket off',
      change: 'Change the blanket',
      leave_off: 'Leave the blanket off',
    },
    noMatchingRug: 'No matching blanket owned',
    requiresWaterproof: 'The blanket must be waterproof',
    warnings: {
      ...british.verdict.warnings,
      extreme_cold: 'One blanket may not be enough: add a layer or neck cover, shelter and hay',
    },
  },
  wardrobe: {
    ...british.wardrobe,
    add: 'Add blanket',
    emptyTitle: 'No blankets yet',
    emptyBody: 'Add the blankets you own, and answers will name the one to grab.',
    newTitle: 'New blanket',
    editTitle: 'Edit blanket',
    color: 'Color',
    colors: { ...british.wardrobe.colors, grey: 'Gray' },
    duplicate: 'Duplicate blanket',
    deleteRug: 'Delete blanket',
  },
  weather: { ...british.weather, otherTimeZone: 'Forecast times are local to the barn.' },
  yardList: {
    ...british.yardList,
    takeOff: 'Take the blanket off',
    shareLeaveOff: 'leave the blanket off',
    shareTakeOff: 'take the blanket off',
    formatShareHeadingNow: (time) => `Blankets now, ${time}`,
    formatShareHeadingTonight: (date) => `Blankets for tonight, ${date}`,
  },
};
