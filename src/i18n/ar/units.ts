export const units = {
  distance: { km: 'كم', mi: 'ميل' },
  distanceName: { km: 'كيلومترات', mi: 'أميال' },
  volume: { litre: 'لتر', usGallon: 'غالون أمريكي', ukGallon: 'غالون بريطاني', kWh: 'ك.و.س' },
  volumeName: {
    litre: 'لترات',
    usGallon: 'غالونات أمريكية',
    ukGallon: 'غالونات بريطانية',
    kWh: 'كيلوواط ساعة',
  },
  consumption: {
    litresPer100Km: 'لتر/100\u00a0كم',
    kmPerLitre: 'كم/لتر',
    usMpg: 'ميل/غالون أمريكي',
    ukMpg: 'ميل/غالون بريطاني',
    kWhPer100Km: 'ك.و.س/100\u00a0كم',
    miPerKWh: 'ميل/ك.و.س',
  },
  money: '{{amount}} {{currency}}',
  perUnit: '{{numerator}} لكل {{unit}}',
};
