export const odometer = {
  historyTitle: 'Odometer history',
  current: 'Current odometer',
  start: 'Starting odometer',
  outOfOrder: 'Check value',
  lastReading: 'Last reading {{distance}}',
  lowerThanEarlier: 'Reading lower than earlier record',
  openRecord: 'Open record',
  saveAnyway: 'Save anyway',
  correct: 'Correct it',
  confirm: {
    lowerThanSameDay: {
      title: 'Lower than another reading that day',
      message:
        'There is already a reading of {{distance}} on {{date}}. Was {{value}} earlier that day?',
    },
    higherThanLater: {
      title: 'Higher than a later reading',
      message: 'The odometer showed {{distance}} on {{date}}, which is later. Is {{value}} right?',
    },
    largeIncrease: {
      title: 'That is a big jump',
      message: 'The odometer showed {{distance}} on {{date}}. Is {{value}} right?',
    },
  },
};
