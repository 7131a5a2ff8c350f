import type { ExpenseCategory, ReminderCategory, ServiceType } from '../../records';
import { createKeywordMatcher } from './words';

/** Brakes come first, because Arabic calls brake fluid "brake oil". */
export const findServiceType = createKeywordMatcher<ServiceType>([
  [
    'brakes',
    'brake brakes bremse bremsen freio freios freno frenos freni freins فرامل مكابح فحمات',
  ],
  ['oil', 'oil öl ölwechsel óleo aceite olio huile vidange масло масла زيت زيوت'],
  ['tyres', 'tyre tyres tire tires reifen pneu pneus neumáticos gomme шины إطار إطارات كفر كفرات'],
  ['inspection', 'inspection mot tüv apk itv inspektion inspeção inspección revisione فحص'],
]);

export const findExpenseCategory = createKeywordMatcher<ExpenseCategory>([
  ['insurance', 'insurance versicherung seguro assicurazione assurance страховка تأمين'],
  ['tax', 'tax taxes registration steuer ipva impuesto bollo налог ضريبة استمارة ترخيص تسجيل'],
  ['parking', 'parking parken estacionamento aparcamiento parcheggio парковка موقف مواقف'],
  ['toll', 'toll tolls maut pedágio peaje pedaggio péage سالك عبور'],
  ['wash', 'wash carwash washing cleaning wäsche lavagem lavado lavaggio lavage мойка غسيل'],
]);

/** Finds the table that a word such as "Service" names. */
export const findEntryTable = createKeywordMatcher([
  ['modifications', 'modification modifications mod mods upgrade tuning تعديل تعديلات'],
  ['serviceEntries', 'service services maintenance repair repairs صيانة خدمة إصلاح تصليح'],
  ['expenseEntries', 'expense expenses other fine fines مصروف مصاريف مصروفات أخرى مخالفة'],
  [
    'fuelEntries',
    'fuel refuel fill fillup petrol gas gasoline diesel charge وقود بنزين ديزل تعبئة شحن',
  ],
]);

export function findReminderCategory(text: string | undefined): ReminderCategory {
  const expenseCategory = findExpenseCategory(text);
  if (expenseCategory === 'insurance') return 'insurance';
  if (expenseCategory === 'tax') return 'registration';
  return findServiceType(text) ?? 'other';
}

/** Returns the service type or expense category that `text` names, for an entry of `table`. */
export function findCategory(
  table: string,
  text: string | undefined,
): ServiceType | ExpenseCategory | undefined {
  if (table === 'serviceEntries') return findServiceType(text);
  return table === 'expenseEntries' ? findExpenseCategory(text) : undefined;
}
