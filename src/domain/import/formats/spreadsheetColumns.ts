function listNames(names: string): string[] {
  return names.split('|');
}

/** The header names that select each field of a plain spreadsheet. */
export const SPREADSHEET_COLUMNS = {
  date: listNames(
    'date|fill date|fill-up date|fuel date|refuel date|service date|date and time|date time|transaction date|timestamp|day|datum|fecha|data|التاريخ|تاريخ التعبئة|تاريخ الصيانة|اليوم',
  ),
  consumption: listNames(
    'consumption|fuel economy|fuel consumption|economy|mpg|km/l|l/100km|الاستهلاك|استهلاك الوقود|معدل الاستهلاك',
  ),
  odometer: listNames(
    'odometer|odometer reading|odo|mileage|reading|km reading|km-stand|kilometerstand|العداد|قراءة العداد|عداد المسافات|عداد المسافة|عداد الكيلومترات|الممشى|km|kms|kilometres|kilometers|miles|الكيلومترات|كم',
  ),
  unitPrice: listNames(
    'unit price|price per unit|price per|cost per|price/l|price/litre|price/liter|price/gal|price/gallon|price/kWh|cost/l|cost/litre|cost/liter|cost/gal|cost/gallon|per litre|per liter|per gallon|ppl|ppg|rate|سعر اللتر|سعر الجالون|سعر الغالون|سعر الوحدة',
  ),
  volume: listNames(
    'volume|litres|liters|litre|liter|gallons|gallon|us gallons|uk gallons|gal|kWh|quantity|qty|fuel volume|fuel amount|fuel quantity|amount (l)|amount (litres)|amount (liters)|amount (gal)|fuel|l|menge|اللترات|عدد اللترات|لتر|الكمية|كمية الوقود|الجالونات|الغالونات|الوقود',
  ),
  total: listNames(
    'total|total cost|total price|total amount|cost|amount|amount paid|paid|fuel cost|sum|kosten|betrag|الإجمالي|المبلغ الإجمالي|التكلفة الإجمالية|السعر الإجمالي|المجموع|التكلفة|المبلغ|القيمة',
  ),
  price: listNames('price|fuel price|preis|السعر'),
  fullTank: listNames(
    'full tank|full|filled|tank full|is full|خزان ممتلئ|خزان كامل|تعبئة كاملة|ممتلئ|كامل|فل',
  ),
  partialFill: listNames('partial|partial fill|partial fill-up|تعبئة جزئية|جزئي'),
  missedFill: listNames('missed|missed fill|missed fill-up|تعبئة فائتة'),
  type: listNames(
    'type|kind|category|record type|entry type|service type|expense type|service|النوع|الفئة|التصنيف|نوع الصيانة|نوع المصروف',
  ),
  description: listNames(
    'description|item|work|work done|details|part|title|الوصف|البيان|البند|التفاصيل',
  ),
  place: listNames(
    'station|gas station|fuel station|petrol station|provider|garage|workshop|shop|vendor|location|place|المحطة|محطة الوقود|الورشة|مقدم الخدمة|المكان|الموقع',
  ),
  notes: listNames('notes|note|ملاحظات|ملاحظة|notiz|comments|comment|remarks|memo'),
  vehicle: listNames(
    'vehicle|vehicle name|car|car name|fahrzeug|المركبة|السيارة|اسم المركبة|اسم السيارة',
  ),
  currency: listNames('currency|العملة'),
};

export type SpreadsheetField = keyof typeof SPREADSHEET_COLUMNS;
