// The words of Welcome and of an offer's link, which the server's page shows until the app has arrived.
import type { Language } from './number-format';
import type { ScaleType } from './vocabulary';

type Fact = 'price' | 'avgWeight' | 'remaining' | 'scale' | 'region' | 'availableFrom';

export interface FirstPageWords {
  readonly appName: string;
  readonly welcome: Record<'purpose' | 'farmers' | 'wholesalers' | 'noFees', string>;
  readonly createAccount: string;
  readonly link: Record<'heading' | 'signUp', string>;
  readonly signIn: string;
  readonly units: Record<'kg' | 'madPerKg', string>;
  readonly scales: Record<ScaleType, string>;
  readonly facts: Record<Fact, string>;
}

export const FIRST_PAGE_WORDS: Record<Language, FirstPageWords> = {
  ar: {
    appName: 'سوق الدواجن',
    welcome: {
      purpose: 'الدجاج الحي من الضيعة إلى تاجر الجملة مباشرة.',
      farmers: 'المربي يعرض الفوج وثمنه.',
      wholesalers: 'تاجر الجملة يطلب الكمية التي يحتاجها.',
      noFees: 'بدون رسوم وبدون عمولة.',
    },
    createAccount: 'إنشاء حساب',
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
    welcome: {
      purpose: 'Le poulet vif, directement de la ferme au grossiste.',
      farmers: "L'éleveur publie son lot et son prix.",
      wholesalers: "Le grossiste commande les kilos qu'il lui faut.",
      noFees: 'Sans frais ni commission.',
    },
    createAccount: 'Créer un compte',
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
    welcome: {
      purpose: 'Live chickens, straight from the farm to the wholesaler.',
      farmers: 'Farmers post a batch and its price.',
      wholesalers: 'Wholesalers order the kilos they need.',
      noFees: 'No fees and no commission.',
    },
    createAccount: 'Create account',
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
