// The privacy notice, the terms and the way to delete an account, for both the app and the public pages.
import type { Language } from './number-format';

const TOPICS = {
  privacy: ['kept', 'seen', 'erased'],
  terms: ['purpose', 'duties', 'abuse'],
  'delete-account': ['erased', 'withoutApp'],
} as const;

export type NoticeName = keyof typeof TOPICS;
export const NOTICE_NAMES = Object.keys(TOPICS) as NoticeName[];

interface Topic {
  readonly title: string;
  readonly text: string;
}

interface NoticeWords {
  readonly contact: string;
  readonly titles: Record<NoticeName, string>;
  readonly topics: Record<(typeof TOPICS)[NoticeName][number], Topic>;
}

export const NOTICE_WORDS: Record<Language, NoticeWords> = {
  ar: {
    contact: 'للتواصل',
    titles: {
      privacy: 'الخصوصية',
      terms: 'شروط الاستعمال',
      'delete-account': 'حذف حسابك',
    },
    topics: {
      kept: {
        title: 'ما الذي يُحفظ',
        text: 'الهاتف أو البريد الذي تدخل به، وصيغة مشفرة من كلمة السر، واسمك ومهنتك وجهتك وهاتف التواصل، وعروضك وطلباتك وإشعاراتك وبلاغاتك ومن حظرتهم، ورقم عشوائي لكل تثبيت. بعد كلمة سر خاطئة تُحفظ صيغة مشفرة من عنوان الشبكة ليوم واحد. لا نجمع موقعك ولا جهات اتصالك، ولا توجد إعلانات.',
      },
      seen: {
        title: 'من يراه',
        text: 'يرى المهنيون اسمك وجهتك وتاريخ انضمامك وعدد صفقاتك المكتملة بجانب عروضك وطلباتك. هاتفك لا يصل إلا إلى الطرف الآخر في طلب مقبول. المشرفون على هذا السوق يمكنهم الاطلاع على معطياته. من عنده رابط عرض يرى أرقامه بدون اسمك.',
      },
      erased: {
        title: 'كيف تحذفه',
        text: 'افتح «حسابي» ثم «حذف الحساب». تُمحى معلوماتك وما كتبته فوراً، وتزول من النسخ الاحتياطية عند استبدالها. تبقى الطلبات السابقة عند الطرف الآخر بدون اسمك.',
      },
      withoutApp: {
        title: 'بدون التطبيق',
        text: 'افتح هذا الموقع في المتصفح وسجل الدخول ثم افعل الشيء نفسه. إذا تعذر عليك الدخول فاطلب أولاً من المشرفين على هذا السوق أن يعيدوا لك الدخول.',
      },
      purpose: {
        title: 'ما هذا السوق',
        text: 'مكان يلتقي فيه المربون وتجار الجملة. لا يأخذ أي رسوم وليس طرفاً في صفقاتكم: الدجاج والوزن والنقل والأداء بينكم.',
      },
      duties: {
        title: 'ما تلتزم به',
        text: 'اكتب اسمك ورقمك الحقيقيين. لا تعرض إلا دجاجاً عندك، ولا تطلب إلا ما تنوي شحنه. لا تكتب كذباً ولا إهانة ولا ما يخالف القانون.',
      },
      abuse: {
        title: 'إذا خالف أحد ذلك',
        text: 'استعمل «بلّغ» أو «احظر» في عرضه أو طلبه. المشرفون على هذا السوق يقرؤون البلاغات، ويمكنهم إغلاق عرض أو توقيف حساب.',
      },
    },
  },
  fr: {
    contact: 'Contact',
    titles: {
      privacy: 'Confidentialité',
      terms: "Conditions d'utilisation",
      'delete-account': 'Supprimer votre compte',
    },
    topics: {
      kept: {
        title: 'Ce qui est conservé',
        text: 'Votre identifiant, une forme brouillée de votre mot de passe, votre nom, rôle, région et téléphone de contact, vos offres, commandes, notifications, signalements et blocages, et un numéro aléatoire par installation. Après un mot de passe erroné, une forme brouillée de l’adresse réseau est gardée un jour. Ni position, ni contacts, ni publicité.',
      },
      seen: {
        title: 'Qui le voit',
        text: "Les professionnels voient votre nom, votre région, votre date d'inscription et votre nombre d'affaires terminées à côté de vos offres et commandes. Votre téléphone ne va qu'à l'autre partie d'une commande acceptée. Les responsables de ce marché ont accès à ses données. Quiconque a le lien d'une offre en voit les chiffres, sans votre nom.",
      },
      erased: {
        title: "Comment l'effacer",
        text: "Ouvrez Profil, puis Supprimer le compte. Vos informations et vos textes sont effacés aussitôt, et quittent les sauvegardes à leur remplacement. L'autre partie garde les anciennes commandes, sans votre nom.",
      },
      withoutApp: {
        title: "Sans l'application",
        text: "Ouvrez ce site dans un navigateur, connectez-vous et faites de même. Si vous ne pouvez pas vous connecter, demandez d'abord aux responsables de ce marché de vous rendre l'accès.",
      },
      purpose: {
        title: "Ce que c'est",
        text: "Un lieu où éleveurs et grossistes se trouvent. Il ne prend aucuns frais et n'est pas partie à vos affaires\u00a0: les poulets, la pesée, le transport et le paiement se règlent entre vous.",
      },
      duties: {
        title: 'Vos engagements',
        text: "Donnez votre vrai nom et votre vrai numéro. N'offrez que des poulets que vous avez, et ne commandez que ce que vous comptez enlever. N'écrivez rien de faux, d'insultant ou d'illégal.",
      },
      abuse: {
        title: "En cas d'abus",
        text: "Utilisez Signaler ou Bloquer sur l'offre ou la commande. Les responsables de ce marché lisent les signalements, et peuvent clôturer une offre ou suspendre un compte.",
      },
    },
  },
  en: {
    contact: 'Contact',
    titles: {
      privacy: 'Privacy',
      terms: 'Terms of use',
      'delete-account': 'Delete your account',
    },
    topics: {
      kept: {
        title: 'What is kept',
        text: 'The phone or e-mail you sign in with, a scrambled form of your password, your name, role, region and contact phone, your offers, orders, notifications, reports and blocks, and a random number for each install. After a wrong password, a scrambled form of the network address is kept for a day. No location, no contacts, no adverts.',
      },
      seen: {
        title: 'Who sees it',
        text: "Traders see your name, region, joining date and number of completed deals beside your offers and orders. Your phone goes only to the other party of an accepted order. The people who run this market can see its data. Whoever holds an offer's link sees its figures, without your name.",
      },
      erased: {
        title: 'How to delete it',
        text: 'Open Profile, then Delete account. Your details and what you wrote are erased at once, and leave the backups as those are replaced. Past orders stay with the other party, without your name.',
      },
      withoutApp: {
        title: 'Without the app',
        text: 'Open this site in a browser, sign in, and do the same. If you cannot sign in, ask the people who run this market to let you in first.',
      },
      purpose: {
        title: 'What this is',
        text: 'A place where farmers and wholesalers find each other. It takes no fee and is no party to your deals: the birds, the weighing, the transport and the payment are between you.',
      },
      duties: {
        title: 'What you agree to',
        text: 'Give your real name and number. Offer only birds that you have, and order only what you mean to collect. Write nothing false, insulting or unlawful.',
      },
      abuse: {
        title: 'If someone breaks this',
        text: 'Use Report or Block on their offer or order. The people who run this market read the reports, and may close an offer or suspend an account.',
      },
    },
  },
};

export function topicsOf(name: NoticeName, language: Language): Topic[] {
  return TOPICS[name].map((topic) => NOTICE_WORDS[language].topics[topic]);
}
