export const garage = {
  title: 'المرآب',
  addVehicle: 'إضافة مركبة',
  empty: {
    title: 'أضف مركبتك الأولى',
    message: 'اجمع صيانتها ووقودها وتكاليفها في مكان واحد، واعرف موعدها القادم.',
    import: 'استيراد من تطبيق آخر',
  },
  odometer: 'العدّاد',
  noReminders: 'لا توجد تذكيرات',
  archived: 'مؤرشفة',
  readOnly: 'للقراءة فقط',
};
