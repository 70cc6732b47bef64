import type { TermList } from '@safi/core/language';

/** Payment processors, which put their name before the merchant's: "SQ *BLUE DOOR". */
export const PROCESSORS: TermList = `
  SQ, SQU, TST, SP, PP, PayPal, Google, SumUp, Zettle, ZTL, IZ, CRV, CKO, Stripe, Paddle, Paddle.net, 2CO, FS, WPY, CLV, PY
  DD, IC, Dojo, NYX, Fawry, FawryPay, FawryPF, MyFawry, Paymob, Geidea, GeideaE, Kashier, PayTabs, PaySky, OPay, Aman, Tap, Telr
  MF, MyFatoorah, HyperPay, Moyasar, PayFort, Ziina, Mamo, CMI, Tabby, Tamara, Klarna, Afterpay, Clearpay, Windcave
  VDC, VDP, POS`;

/** Locations that follow a merchant's name. One that is also a common surname, such as Jordan, is left out. */
export const LOCATION_SUFFIXES: TermList = `
  Cairo, New Cairo, Giza, Alexandria, Maadi, Zamalek, Heliopolis, Nasr City, Dokki, Mohandessin, Hurghada, Mansoura, Tanta
  Sheikh Zayed, Madinaty, Tagamoa, Mokattam, Shubra, Helwan, Agouza, Smouha, Zagazig, Ismailia, Port Said, Sharm El Sheikh, Olaya
  Deira, Bur Dubai, Al Barsha, Jumeirah, Mirdif, Mussafah, Lusail, Abdoun, Sweifieh, Achrafieh
  Dubai, DXB, Abu Dhabi, AUH, Sharjah, SHJ, Ajman, Al Ain, Fujairah, Ras Al Khaimah, Riyadh, Jeddah, Dammam, Khobar, Al Khobar
  Makkah, Madinah, Doha, Kuwait City, Salmiya, Hawally, Manama, Riffa, Muharraq, Muscat, Salalah, Amman, Irbid, Zarqa, Beirut
  Baghdad, Erbil, Basra, Damascus, Ramallah, Khartoum, Tripoli, Benghazi, Tunis, Sfax, Sousse, Alger, Algiers, Casablanca
  Rabat, Marrakech, Tanger, Agadir, London, Manchester, Birmingham, Leeds, Liverpool, Glasgow, Edinburgh, Bristol, Cardiff
  Belfast, Dublin, Cork, Galway, Limerick, Auckland, Wellington, Christchurch, Dunedin, Tauranga, New York, Brooklyn
  Los Angeles, Los Gatos, San Francisco, San Jose, San Diego, Seattle, Chicago, Boston, Miami, Atlanta, Denver, Amsterdam
  Stockholm, Luxembourg, Singapore, Istanbul, Egypt, Saudi Arabia, United Arab Emirates, Kuwait, Qatar, Bahrain`;

/** Country and US state codes. They count only in capitals, and one that is also a word, such as IN, is left out. */
export const REGION_CODES: TermList = `
  EG, EGY, AE, ARE, UAE, SA, SAU, KSA, KW, KWT, QA, QAT, BH, BHR, OM, OMN, JOR, LB, LBN, IQ, IRQ, TN, TUN, DZ, DZA, GB, GBR, UK
  IE, IRL, NZ, NZL, US, USA, NL, NLD, FR, FRA, SE, SWE, LUX, SG, SGP, TR, CA, NY, TX, FL, WA, IL, NJ, GA, NC, VA, AZ, NV, DC
  CAI, ALX, RUH, JED, DMM, DOH, MCT, AMM`;

/** British banks end a description with the kind of payment, such as DD for a direct debit. They count only in capitals. */
export const PAYMENT_CODES: TermList = `DD, DDR, SO, STO, BGC, FPI, FPO, BCC, CLP`;

export const LEGAL_SUFFIXES: TermList = `LLC, Ltd, Limited, Inc, PLC, WLL, SPC, FZE, FZCO, FZ LLC, DMCC, PJSC, SAE, SARL, BV, GmbH, Pty, Br`;

/** A location after one of these words is part of the name: "Taste of Beirut". */
export const LOCATION_CONNECTORS: TermList = `of, for, in, to, the, de, du, el, al, r, air, fly, bank, banque, new, old, little`;

export const ACRONYMS: TermList = `ATM, POS, UAE, KSA, USA, UK, EU, AUC, GUC, MOI, MAF, IPN, CIB, NBE, ADCB, ADIB, ENBD, AIB, ANZ, ASB, IRS, II, III, RTA`;

/** Abbreviations that have no vowel and are not acronyms. */
export const TITLE_CASE_ABBREVIATIONS: TermList = `Mr, Mrs, Ms, Dr, St, Rd, Jr, Sr, Mt, Ltd, Ctr, Mkt, Mhd`;

export const LOWERCASE_WORDS: TermList = `of, and, for, the, to, de, du, et`;

/** A bank's own wording before the merchant's name. A date or card digits may follow it. */
export const BANK_PREFIXES: TermList = `
  Purchase authorized on, Purchase with cash back, Purchase return authorized on, Purchase intl authorized on, Purchase at
  Purchase from, Purchase, Recurring payment authorized on, Recurring card purchase, Recurring debit card, Debit card purchase
  Debit card payment to, Debit card payment, Debit purchase, Credit card purchase, Card purchase with PIN, Card purchase, Checkcard
  Check card purchase, Dbt crd, POS purchase, POS debit, POS pur, POS transaction, Point of sale, PIN purchase, Visa purchase
  Visa debit purchase, Visa debit, Mobile purchase, Online purchase, Internet purchase, Ecom purchase, Local purchase
  International purchase, Contactless payment, Contactless purchase, Contactless, Card payment to, Direct debit payment to
  Faster payment from, Faster payment to, Faster payments receipt from, Standing order to, Bill payment from, Bank giro credit
  Direct debit to, Direct debit, ACH debit, EFTPOS, Apple Pay purchase, Paiement CB, Paiement par carte, Achat CB, Achat par carte
  شراء عبر نقاط البيع, شراء نقاط البيع, مشتريات نقاط البيع, شراء عبر الإنترنت, عملية شراء من, عملية شراء, شراء من`;

/** The name of a branch follows one of these words. */
export const BRANCH_MARKERS: TermList = `Branch, فرع`;

/** After a brand, these words add nothing: "STARBUCKS STORE". */
export const BRAND_SUFFIXES: TermList = `Store, Stores, Oil, Retail, Supercenter, Superstore`;

/** After a brand, these words name no separate service, so "Uber Trip" is the merchant Uber. */
export const BRAND_FILLER_WORDS: TermList = `Trip, Trips, Ride, Rides, Order, Orders, Pending, Help, Online, App, Payment, Payments, Com`;
