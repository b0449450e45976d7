import type { Language } from './number-format';

/** ISO 3166-2:MA, as in Debian iso-codes. CLDR still maps these codes to the 16 former regions. */
export const REGIONS = {
  'MA-01': { nameFr: 'Tanger-Tétouan-Al Hoceïma', nameAr: 'طنجة-تطوان-الحسيمة' },
  'MA-02': { nameFr: "L'Oriental", nameAr: 'الشرق' },
  'MA-03': { nameFr: 'Fès-Meknès', nameAr: 'فاس-مكناس' },
  'MA-04': { nameFr: 'Rabat-Salé-Kénitra', nameAr: 'الرباط-سلا-القنيطرة' },
  'MA-05': { nameFr: 'Béni Mellal-Khénifra', nameAr: 'بني ملال-خنيفرة' },
  'MA-06': { nameFr: 'Casablanca-Settat', nameAr: 'الدار البيضاء-سطات' },
  'MA-07': { nameFr: 'Marrakech-Safi', nameAr: 'مراكش-آسفي' },
  'MA-08': { nameFr: 'Drâa-Tafilalet', nameAr: 'درعة-تافيلالت' },
  'MA-09': { nameFr: 'Souss-Massa', nameAr: 'سوس-ماسة' },
  'MA-10': { nameFr: 'Guelmim-Oued Noun', nameAr: 'كلميم-واد نون' },
  'MA-11': { nameFr: 'Laâyoune-Sakia El Hamra', nameAr: 'العيون-الساقية الحمراء' },
  'MA-12': { nameFr: 'Dakhla-Oued Ed-Dahab', nameAr: 'الداخلة-وادي الذهب' },
} as const;

export type RegionCode = keyof typeof REGIONS;
export const REGION_CODES = Object.keys(REGIONS) as [RegionCode, ...RegionCode[]];

/** English uses the French names. */
export function regionName(code: RegionCode, language: Language): string {
  return language === 'ar' ? REGIONS[code].nameAr : REGIONS[code].nameFr;
}
