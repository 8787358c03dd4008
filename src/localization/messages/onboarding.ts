export const onboarding = {
  headline: 'The right rug,\nevery morning',
  answerBenefit: 'One clear answer from your weather and your horse',
  offlineBenefit: 'Works at the yard with no signal',
  privacyBenefit: 'No account. Your horses stay on this phone',
  addHorse: 'Add my horse',
  locationHeadline: 'What’s the weather at your yard?',
  locationPurpose: 'Your location is used only to fetch the forecast',
  locationPrecision:
    'It is rounded to about 1 km and sent only to Open-Meteo, the forecast service',
  locationAlternative: 'You can choose a place or enter the weather yourself instead',
  allowLocation: 'Use my location',
  skipLocation: 'Not now',
};
