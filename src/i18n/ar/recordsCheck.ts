export const recordsCheck = {
  title: 'فحص السجلات',
  summary_zero: 'لا سجلات تحتاج إلى مراجعة.',
  summary_one: 'سجل واحد يحتاج إلى مراجعة. لن يتغير شيء إلا باختيارك.',
  summary_two: 'سجلان يحتاجان إلى مراجعة. لن يتغير شيء إلا باختيارك.',
  summary_few: '{{count}} سجلات تحتاج إلى مراجعة. لن يتغير شيء إلا باختيارك.',
  summary_many: '{{count}} سجلًا تحتاج إلى مراجعة. لن يتغير شيء إلا باختيارك.',
  summary_other: '{{count}} سجل تحتاج إلى مراجعة. لن يتغير شيء إلا باختيارك.',
  clean: {
    reviewed: 'لم يبقَ ما يحتاج إلى مراجعة',
    title: 'لا توجد مشكلات',
    message: 'بحثنا عن السجلات المكررة وأخطاء العدّاد والتعبئات الفائتة.',
  },
  restoreDismissed_zero: 'لا ملاحظات متجاهَلة',
  restoreDismissed_one: 'إظهار ملاحظة متجاهَلة',
  restoreDismissed_two: 'إظهار ملاحظتين متجاهَلتين',
  restoreDismissed_few: 'إظهار {{count}} ملاحظات متجاهَلة',
  restoreDismissed_many: 'إظهار {{count}} ملاحظةً متجاهَلة',
  restoreDismissed_other: 'إظهار {{count}} ملاحظة متجاهَلة',
  dismiss: 'تجاهل',
  fixed: 'حُدّث السجل',
  deleted: 'حُذفت النسخة المكررة',
  duplicate: {
    title: 'سجل مكرر على الأرجح',
    explanation:
      'هذا السجل بقيمة {{cost}} يطابق سجلًا آخر في {{date}}، فتُحسب تكلفته مرتين. تبقى النسخة الأكثر تفصيلًا.',
    fix: 'حذف المكرر',
  },
  outOfOrder: {
    title: 'قراءة عدّاد خارج الترتيب',
    lower:
      'القراءة {{value}} أقل من {{otherValue}} المسجّلة قبلها في {{otherDate}}. راجع القراءة والتاريخ.',
    higher:
      'القراءة {{value}} أعلى من {{otherValue}} المسجّلة بعدها في {{otherDate}}. راجع القراءة والتاريخ.',
    fix: 'تعديل السجل',
  },
  extraDigit: {
    title: 'رقم زائد في قراءة العدّاد',
    explanation: 'القراءة {{value}} أعلى بكثير من القراءات حولها، والأرجح أنها {{suggestedValue}}.',
    fix: 'تغيير إلى {{suggestedValue}}',
  },
  missedFill: {
    title: 'ربما فاتتك تعبئة',
    explanation:
      'بلغ الاستهلاك {{consumption}} خلال {{distance}} قبل هذه التعبئة، والمعتاد {{typicalConsumption}}. إن أكّدت ذلك تُستبعد هذه المسافة من المتوسط.',
    fix: 'نعم، فاتتني',
  },
  missedCharge: {
    title: 'ربما فاتتك شحنة',
    explanation:
      'بلغ الاستهلاك {{consumption}} خلال {{distance}} قبل هذه الشحنة، والمعتاد {{typicalConsumption}}. إن أكّدت ذلك تُستبعد هذه المسافة من المتوسط.',
  },
};
