import type { TermList } from '@safi/core/language';

import type { TermsByCategory } from '../termsByCategory';

/** These decide only when no other term matches: "school fees" is education, and "fees" alone is fees. */
export const GENERIC_KEYWORDS: TermsByCategory = {
  food: `bar, chicken, seafood, rest, مطبخ`,
  groceries: `market, mart, foods, سوق, أغراض`,
  transport: `car, auto, motors, garage, سيارة, سيارات`,
  fuel: `محطة, محطات`,
  shopping: `shop, store, mall, outlet, retail, boutique, marketplace, sports, bag, magasin, متجر, محل, محلات, مول, مشتريات`,
  bills: `bill, subscription, phone, mobile, wireless, water, energy, power, facture, abonnement, فاتورة, اشتراك, شحن, موبايل, جوال, ماء`,
  entertainment: `ticket, club, تذكرة, تذاكر, نادي`,
  travel: `trip, tour, airport, inn, lodge, مطار`,
  fees: `fee, commission, penalty, tax, vat, frais, رسوم, عمولة, ضريبة`,
};

/** Payment methods that contain a brand or keyword and imply no category. */
export const UNCATEGORIZED_TERMS: TermList = `
  Vodafone Cash, Etisalat Cash, Syriatel Cash, Ooredoo Money, inwi money, stc pay, STC Bank, Mobily Pay, Jawwal Pay
  Careem Pay, Samsung Pay, Samsung Wallet, Tesco Bank, Metro Bank, M&S Bank, Mobile Banking, Internet Banking, Mobile Wallet
  فودافون كاش, اورنج كاش, اتصالات كاش, سيريتل كاش`;
