export const recordsCheck = {
  title: 'Records check',
  summary_one: '{{count}} record looks wrong. Nothing changes unless you choose it.',
  summary_other: '{{count}} records look wrong. Nothing changes unless you choose it.',
  clean: {
    reviewed: 'Nothing left to review',
    title: 'No problems found',
    message: 'Sijil looked for duplicates, odometer typos and missed fill-ups.',
  },
  restoreDismissed_one: 'Show {{count}} dismissed finding',
  restoreDismissed_other: 'Show {{count}} dismissed findings',
  dismiss: 'Dismiss',
  fixed: 'Record updated',
  deleted: 'Duplicate deleted',
  duplicate: {
    title: 'Likely duplicate',
    explanation:
      'This entry for {{cost}} matches another on {{date}}, so its cost is counted twice. The copy with more detail is kept.',
    fix: 'Delete duplicate',
  },
  outOfOrder: {
    title: 'Odometer out of order',
    lower:
      '{{value}} is lower than the {{otherValue}} recorded earlier, on {{otherDate}}. Check the value and the date.',
    higher:
      '{{value}} is higher than the {{otherValue}} recorded later, on {{otherDate}}. Check the value and the date.',
    fix: 'Edit record',
  },
  extraDigit: {
    title: 'Odometer has an extra digit',
    explanation: '{{value}} is far above the readings around it. {{suggestedValue}} would fit.',
    fix: 'Change to {{suggestedValue}}',
  },
  missedFill: {
    title: 'Possible missed fill-up',
    explanation:
      'The {{distance}} before this fill-up work out at {{consumption}}, against a usual {{typicalConsumption}}. Marking it leaves that stretch out of your average.',
    fix: 'Mark as missed',
  },
  missedCharge: {
    title: 'Possible missed charge',
    explanation:
      'The {{distance}} before this charge work out at {{consumption}}, against a usual {{typicalConsumption}}. Marking it leaves that stretch out of your average.',
  },
};
