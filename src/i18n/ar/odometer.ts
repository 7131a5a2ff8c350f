export const odometer = {
  historyTitle: 'سجل العدّاد',
  current: 'قراءة العدّاد الحالية',
  start: 'القراءة الأولى',
  outOfOrder: 'راجع القيمة',
  lastReading: 'آخر قراءة {{distance}}',
  lowerThanEarlier: 'القراءة أقل من سجل سابق',
  openRecord: 'فتح السجل',
  saveAnyway: 'حفظ على أي حال',
  correct: 'تصحيح القراءة',
  confirm: {
    lowerThanSameDay: {
      title: 'أقل من قراءة أخرى في اليوم نفسه',
      message: 'توجد قراءة {{distance}} في {{date}}. هل كانت قراءة {{value}} قبلها في ذلك اليوم؟',
    },
    higherThanLater: {
      title: 'أعلى من قراءة لاحقة',
      message: 'كان العدّاد {{distance}} في تاريخ لاحق هو {{date}}. هل قراءة {{value}} صحيحة؟',
    },
    largeIncrease: {
      title: 'زيادة كبيرة في العدّاد',
      message: 'كان العدّاد {{distance}} في {{date}}. هل قراءة {{value}} صحيحة؟',
    },
  },
};
