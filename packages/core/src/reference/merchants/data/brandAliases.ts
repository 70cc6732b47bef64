import type { TermList } from '@safi/core/language';

/** The other names under which banks state a brand. Each brand and each alias is also in `BRANDS`. */
export const BRAND_ALIASES: Record<string, TermList> = {
  Amazon: 'AMZN, AMZN Mktp, امازون',
  Uber: 'UBR, اوبر',
  Carrefour: 'CRF, Carrefour Market, كارفور',
  "McDonald's": 'McDonald, McD, ماكدونالدز',
  Walmart: 'WM Supercenter',
  'Whole Foods': 'WholeFds',
  'Marks & Spencer': 'M&S',
  TfL: 'Transport for London',
  Panda: 'HyperPanda, Panda Retail, بنده',
  Othaim: 'Al Othaim, العثيم',
  Nahdi: 'Al Nahdi, النهدي',
  'El Ezaby': 'Ezaby, العزبي',
  Jarir: 'جرير, مكتبة جرير',
  HungerStation: 'هنقرستيشن, هنجرستيشن',
  Netflix: 'نتفليكس, نتفلكس, نيتفليكس',
  Talabat: 'طلبات',
  Starbucks: 'ستاربكس',
  KFC: 'كنتاكي',
  AlBaik: 'البيك',
  Kazyon: 'كازيون',
  Spinneys: 'سبينيس',
  Aldrees: 'الدريس',
  ADNOC: 'ادنوك',
  IKEA: 'ايكيا',
  Jumia: 'جوميا',
  Noon: 'نون',
};

/** The words after one of these brands may be a surname, so they are not taken for a branch. */
export const GIVEN_NAME_BRANDS: TermList = `Zara, LuLu, Fathalla, Marjane, Ramez, Ardis, Jarir, Sephora, Kudu, Calo, زارا, جرير`;
