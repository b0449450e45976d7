// The words of an offer's link, which both the server's page and the app show.
import type { Language } from './number-format';
import type { ScaleType } from './vocabulary';

type Fact = 'price' | 'avgWeight' | 'remaining' | 'scale' | 'region' | 'availableFrom';

export interface OfferWords {
  readonly appName: string;
  readonly link: Record<'heading' | 'signUp', string>;
  readonly signIn: string;
  readonly units: Record<'kg' | 'madPerKg', string>;
  readonly scales: Record<ScaleType, string>;
  readonly facts: Record<Fact, string>;
}

export const OFFER_WORDS: Record<Language, OfferWords> = {
  ar: {
    appName: 'سوق الدواجن',
    link: { heading: 'دجاج حي للبيع', signUp: 'أنشئ حساباً لتطلب' },
    signIn: 'تسجيل الدخول',
    units: { kg: 'كلغ', madPerKg: 'درهم/كلغ' },
    scales: {
      farm_scale: 'ميزان الضيعة',
      public_weighbridge: 'الباسكيل العمومي',
      buyer_scale: 'ميزان المشتري',
    },
    facts: {
      price: 'ثمن الكيلو',
      avgWeight: 'وزن الدجاجة',
      remaining: 'الكمية المتبقية',
      scale: 'الميزان',
      region: 'الجهة',
      availableFrom: 'متوفر ابتداءً من',
    },
  },
  fr: {
    appName: 'Marché Avicole',
    link: { heading: 'Poulet vif à vendre', signUp: 'Créer un compte pour commander' },
    signIn: 'Se connecter',
    units: { kg: 'kg', madPerKg: 'DH/kg' },
    scales: {
      farm_scale: 'Bascule de la ferme',
      public_weighbridge: 'Pont-bascule public',
      buyer_scale: "Bascule de l'acheteur",
    },
    facts: {
      price: 'Prix au kilo',
      avgWeight: 'Poids moyen',
      remaining: 'Quantité restante',
      scale: 'Pesée',
      region: 'Région',
      availableFrom: 'Disponible à partir du',
    },
  },
  en: {
    appName: 'Poultry Market',
    link: { heading: 'Live chickens for sale', signUp: 'Create an account to order' },
    signIn: 'Sign in',
    units: { kg: 'kg', madPerKg: 'MAD/kg' },
    scales: {
      farm_scale: 'Farm scale',
      public_weighbridge: 'Public weighbridge',
      buyer_scale: "Buyer's scale",
    },
    facts: {
      price: 'Price per kg',
      avgWeight: 'Average weight',
      remaining: 'Remaining',
      scale: 'Scale type',
      region: 'Region',
      availableFrom: 'Available from',
    },
  },
};
