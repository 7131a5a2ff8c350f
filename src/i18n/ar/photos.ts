export const photos = {
  vehiclePhoto: 'الصورة',
  receiptPhotos: 'صور الإيصال',
  add: 'إضافة صورة',
  proBadge: 'برو',
  camera: 'التقاط صورة',
  library: 'اختيار من المكتبة',
  view: 'عرض الصورة {{position}}',
  remove: 'إزالة الصورة {{position}}',
  attached: 'يتضمن صورة',
  viewerTitle: 'الصورة',
  notDownloaded: 'الصورة {{position}} ليست على هذا الجهاز بعد',
  awaitingDownload: 'لم تُنزَّل بعد',
  openSettings: 'فتح الإعدادات',
  errors: {
    permissionDenied: 'لا يملك التطبيق إذن استخدام الكاميرا.',
    failed: 'تعذّرت قراءة هذه الصورة. جرّب صورة أخرى.',
    quotaExceeded:
      'امتلأت مساحة صورك، لذا بقيت صورة على هذا الجهاز فقط. أزل صورًا قديمة لتوفير مساحة.',
    refused: 'تعذّر رفع صورة وبقيت على هذا الجهاز فقط. أزلها ثم أضفها من جديد.',
  },
};
