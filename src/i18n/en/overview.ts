export const overview = {
  health: {
    title: 'Maintenance health',
    score: 'Score {{score}} of 100',
    level: { good: 'Good', dueSoon: 'Due soon', overdue: 'Overdue' },
    overdueCount_one: '{{count}} overdue',
    overdueCount_other: '{{count}} overdue',
    dueSoonCount_one: '{{count}}\u00A0due\u00A0soon',
    dueSoonCount_other: '{{count}}\u00A0due\u00A0soon',
    nothingDue: 'Nothing is due',
    noReminders: 'No reminders set yet',
  },
  archivedNotice: 'This vehicle is archived. It keeps its history and sends no notifications.',
  odometerOn: 'Odometer · {{date}}',
  updateOdometer: 'Update odometer',
  costThisMonth: '{{currency}} this month',
  recent: 'Recent',
  comingUp: 'Coming up',
  firstReminder: { title: 'Set a reminder', subtitle: 'Know what is due before it is late' },
  firstEntry: {
    fuel: {
      title: 'Log your first fill-up',
      subtitle: 'Two full tanks give your consumption',
    },
    charge: {
      title: 'Log your first charge',
      subtitle: 'Two full charges give your consumption',
    },
  },
  records: 'Records',
  odometerHistory: 'Odometer history',
  recordsCheck: 'Check records',
  serviceHistory: 'Service history PDF',
};
