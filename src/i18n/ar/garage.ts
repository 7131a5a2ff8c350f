export const garage = {
  title: 'المرآب',
  addVehicle: 'إضافة مركبة',
  empty: {
    title: 'أضف مركبتك الأولى',
    message: 'اجمع سجلاتها وتكاليفها في مكان واحد، واعرف موعد الصيانة القادمة.',
    import: 'استيراد من تطبيق آخر',
  },
  odometer: 'العدّاد',
  noReminders: 'لا توجد تذكيرات',
  archived: 'مؤرشفة',
  readOnly: 'للقراءة فقط',
};
