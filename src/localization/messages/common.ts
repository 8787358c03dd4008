export const common = {
  appName: 'Withers',
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  goBack: 'Go back',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  continue: 'Continue',
  yes: 'Yes',
  no: 'No',
  today: 'Today',
  openSettings: 'Open phone settings',
  disclaimer: 'Withers gives general guidance and does not replace veterinary advice.',
  writeFailed: 'That couldn’t be saved. Check that your phone has free space, then try again.',
  missingRecordTitle: 'This is no longer here',
  missingRecordBody: 'It may have been deleted.',
  formatBackTo: (screen: string) => `Back to ${screen}`,
};

export const tabs = {
  today: 'Today',
  forecast: 'Forecast',
  horses: 'Horses',
  log: 'Log',
  settings: 'Settings',
};

export const forms = {
  name: 'Name',
  nameBlank: 'Enter a name',
  checkFields: 'Something is missing or not quite right. Check the marked fields.',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you entered hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  formatNameTooLong: (maxLength: number) => `Use ${maxLength} characters or fewer`,
  formatNumberRange: (min: string, max: string) => `Enter a number from ${min} to ${max}`,
  formatIntegerRange: (min: string, max: string) => `Enter a whole number from ${min} to ${max}`,
  formatDecrease: (field: string) => `Decrease ${field}`,
  formatIncrease: (field: string) => `Increase ${field}`,
};

export const errors = {
  notFoundTitle: 'There’s nothing here',
  notFoundBody: 'That link doesn’t lead to a page in Withers.',
  goToToday: 'Go to Today',
  crashTitle: 'Something went wrong',
  crashBody: 'Your horses and notes are still saved on this phone.',
};

export const storage = {
  subjects: {
    settings: 'your settings',
    horses: 'your horses',
    rugs: 'your wardrobe',
    reminders: 'your reminders',
    log: 'this log',
  },
  causes: {
    unreadable: 'Your phone didn’t hand over the saved data. Nothing has been changed or deleted.',
    corrupt: 'The saved data looks damaged. Nothing has been changed or deleted.',
    newer_version: 'It was saved by a newer version of Withers. Update the app to open it.',
  },
  startAgain: 'Start again',
  startAgainBody: 'This can’t be undone. Everything else is kept.',
  erase: 'Erase',
  formatReadFailed: (subject: string) => `Couldn’t open ${subject}`,
  formatStartAgainTitle: (subject: string) => `Erase ${subject} and start again?`,
};
