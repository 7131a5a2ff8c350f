export const vehicles = {
  add: 'Add vehicle',
  edit: 'Edit vehicle',
  view: 'Vehicle details',
  fields: {
    nickname: 'Nickname',
    nicknamePlaceholder: 'What you call it',
    make: 'Make',
    model: 'Model',
    year: 'Year',
    plate: 'Plate',
    vin: 'VIN',
    vinHint: '17 characters, on the registration card or the windscreen',
    fuelType: 'Fuel type',
    unit: 'Distance unit',
    startOdometer: 'Starting odometer',
    startOdometerHint: 'The reading today. You can still add older records.',
    startOdometerEditHint: 'The reading on {{date}}, when you added it',
    volumeUnit: 'Fuel unit',
    consumptionUnit: 'Consumption unit',
  },
  fuelTypes: {
    petrol: 'Petrol',
    diesel: 'Diesel',
    hybrid: 'Hybrid',
    electric: 'Electric',
    lpg: 'LPG',
  },
  errors: {
    year: 'Enter a year from {{minimum}} to {{maximum}}',
    vin: {
      length: 'A VIN has exactly 17 characters',
      characters: 'A VIN has only digits and Latin letters, and never I, O or Q',
    },
  },
  reinterpret: {
    distance: {
      title: 'Change the distance unit?',
      message:
        'Existing readings and reminders are not converted: 1,000\u00a0{{from}} becomes 1,000\u00a0{{to}}.',
    },
    energy: {
      title: 'Change the fuel type?',
      message:
        'Existing entries are not converted: the same numbers switch between litres and kWh.',
    },
    confirm: 'Change',
  },
  archive: {
    action: 'Archive vehicle',
    description: 'Sold it? Keep its history and stop its reminders.',
    done: '{{nickname}} archived',
    undoAction: 'Unarchive vehicle',
    undoDescription: 'Turn its reminders back on and show it in Quick add.',
    undone: '{{nickname}} is back in your garage',
  },
  delete: {
    action: 'Delete vehicle',
    done: 'This vehicle was deleted',
    title: 'Delete {{nickname}}?',
    message:
      'All its fill-ups, services, expenses, mods, reminders and photos will be deleted from all your devices. This cannot be undone.',
  },
  deletedElsewhere: {
    title: 'Vehicle deleted on another device',
    message: 'This form can no longer be saved. What you typed stays here until you close it.',
  },
};
