export const garage = {
  title: 'Garage',
  addVehicle: 'Add vehicle',
  empty: {
    title: 'Add your first vehicle',
    message: 'Keep its services, fill-ups and costs together, and know what is due next.',
    import: 'Import from another app',
  },
  odometer: 'Odometer',
  noReminders: 'No reminders set',
  archived: 'Archived',
  readOnly: 'Read-only',
};
