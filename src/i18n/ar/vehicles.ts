export const vehicles = {
  add: 'إضافة مركبة',
  edit: 'تعديل المركبة',
  view: 'بيانات المركبة',
  fields: {
    nickname: 'الاسم',
    nicknamePlaceholder: 'الاسم الذي تعرفها به',
    make: 'الشركة المصنّعة',
    model: 'الطراز',
    year: 'سنة الصنع',
    plate: 'اللوحة',
    vin: 'رقم الهيكل',
    vinHint: '17 خانة، تجده في رخصة السير أو على الزجاج الأمامي',
    fuelType: 'نوع الوقود',
    unit: 'وحدة المسافة',
    startOdometer: 'قراءة العدّاد الأولى',
    startOdometerHint: 'قراءة اليوم. يمكنك إضافة سجلات أقدم لاحقًا.',
    startOdometerEditHint: 'القراءة عند إضافتها في {{date}}',
    volumeUnit: 'وحدة الوقود',
    consumptionUnit: 'وحدة الاستهلاك',
  },
  fuelTypes: {
    petrol: 'بنزين',
    diesel: 'ديزل',
    hybrid: 'هجينة',
    electric: 'كهربائية',
    lpg: 'غاز',
  },
  errors: {
    year: 'أدخل سنة من {{minimum}} إلى {{maximum}}',
    vin: {
      length: 'يتكوّن رقم الهيكل من 17 خانة بالضبط',
      characters: 'يتكوّن رقم الهيكل من أرقام وحروف لاتينية فقط، عدا I وO وQ',
    },
  },
  reinterpret: {
    distance: {
      title: 'تغيير وحدة المسافة؟',
      message: 'لن تُحوَّل القراءات والتذكيرات الحالية: 1,000 {{from}} تصبح 1,000 {{to}}.',
    },
    energy: {
      title: 'تغيير نوع الوقود؟',
      message:
        'لن تُحوَّل السجلات الحالية: تبقى الأرقام كما هي وتتبدّل وحدتها بين اللتر والكيلوواط ساعة.',
    },
    confirm: 'تغيير',
  },
  archive: {
    action: 'أرشفة المركبة',
    description: 'هل بعتها؟ احتفظ بسجلّها وأوقف تذكيراتها.',
    done: 'تمت أرشفة {{nickname}}',
    undoAction: 'إلغاء الأرشفة',
    undoDescription: 'أعد تفعيل تذكيراتها وأظهرها في الإضافة السريعة.',
    undone: 'عادت {{nickname}} إلى مرآبك',
  },
  delete: {
    action: 'حذف المركبة',
    done: 'حُذفت هذه المركبة',
    title: 'حذف {{nickname}}؟',
    message:
      'ستُحذف كل تعبئاتها وصياناتها ومصاريفها وتعديلاتها وتذكيراتها وصورها من جميع أجهزتك. لا يمكن التراجع عن ذلك.',
  },
  missing: {
    title: 'هذه المركبة لم تعد موجودة',
    message: 'حُذفت، ربما من جهاز آخر.',
  },
};
