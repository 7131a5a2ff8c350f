export const exporting = {
  title: 'Export CSV',
  format: 'CSV for Excel, Numbers and Sheets',
  description: 'With units and currency, and ready to import into Sijil again.',
  vehicles: 'Vehicles to export',
  allVehicles: 'All vehicles',
  contents: 'In the file',
  photosNote:
    'Photos are not included. The file holds plates, notes and locations, so share it with care.',
  share: 'Share file',
  failure: 'The file could not be shared. Free up some storage and try again.',
  empty: {
    title: 'Nothing to export yet',
    message: 'Add a vehicle to export its records.',
  },
};
