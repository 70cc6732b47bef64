import { cleanMerchantName } from './cleanMerchantName';

describe.each([
  [
    "removes the bank's wording",
    [
      ['PURCHASE AUTHORIZED ON 03/09 SAFEWAY #0871 OAKLAND CA S104 CARD 2290', 'Safeway'],
      ['PURCHASE AUTHORIZED ON 03/10 SHELL OIL 1092 OAKLAND CA S105 CARD 2290', 'Shell'],
      ['PURCHASE AUTHORIZED ON 03/11 STARBUCKS STORE 0871 OAKLAND CA S106 CARD 2290', 'Starbucks'],
      ['PURCHASE AUTHORIZED ON 03/12 CORNER DELI SAN DIEGO CA S107 CARD 2290', 'Corner Deli'],
      ['DEBIT CARD PURCHASE NETFLIX.COM', 'Netflix'],
      ['DEBIT CARD PURCHASE AMAZON.COM', 'Amazon'],
      ['CHECKCARD 0309 SQ *BLUE DOOR CAFE', 'Blue Door Cafe'],
      ['CARD PAYMENT TO TESCO STORES 2041', 'Tesco'],
      ['PAIEMENT CB 090327 MONOPRIX', 'Monoprix'],
      ['شراء عبر نقاط البيع - صيدلية الشفاء', 'صيدلية الشفاء'],
      ['DEBIT CARD PURCHASE', 'Debit Card Purchase'],
    ],
  ],
  [
    'removes a processor prefix',
    [
      ['SQ *BLUE DOOR CAFE', 'Blue Door Cafe'],
      ['PAYMOB-ZOOBA', 'Zooba'],
      ['Zettle_*Corner Deli', 'Corner Deli'],
      ['FAWRYPF*AWLAD ABDO CAI', 'Awlad Abdo'],
      ['UBER *TRIP', 'Uber Trip'],
    ],
  ],
  [
    'removes a terminal number and what follows it',
    [
      ['STARBUCKS #0912 TACOMA WA', 'Starbucks'],
      ['AMAZON.COM*7Q2LM81Z0', 'Amazon'],
      ['KAZYON-20417', 'Kazyon'],
      ['صيدلية الشفاء 2041', 'صيدلية الشفاء'],
    ],
  ],
  [
    'removes a location and a legal form',
    [
      ['SEOUDI MARKET NEW CAIRO EG', 'Seoudi Market'],
      ['PALM GROCERY L.L.C, ABU DHABI', 'Palm Grocery'],
      ['Zooba - Zamalek', 'Zooba'],
    ],
  ],
  [
    'removes a web domain',
    [
      ['WWW.NETFLIX.COM', 'Netflix'],
      ['APPLE.COM/BILL', 'Apple'],
    ],
  ],
  [
    'keeps a number, location or domain that is part of the name',
    [
      ['TASTE OF BEIRUT', 'Taste of Beirut'],
      ['AIR CAIRO', 'Air Cairo'],
      ['STUDIO 54', 'Studio 54'],
      ['19011 PHARMACY', '19011 Pharmacy'],
      ['BOOKING.COM', 'Booking.com'],
      ['DUBAI', 'Dubai'],
    ],
  ],
  [
    'spells a known brand',
    [
      ['MCDONALDS TAHRIR', "McDonald's Tahrir"],
      ['UBEREATS', 'Uber Eats'],
      ['h & m', 'H&M'],
      ['Ikea', 'IKEA'],
    ],
  ],
  [
    'applies title case',
    [
      ["O'NEILL'S BBQ", "O'Neill's BBQ"],
      ['THE 5TH ST BAKERY', 'The 5th St Bakery'],
      ['CAFÉ DE LA GARE', 'Café de La Gare'],
      ['iStyle Center', 'iStyle Center'],
    ],
  ],
  [
    "keeps a person's name or address",
    [
      ['KARIM A', 'Karim A'],
      ['SARA JORDAN', 'Sara Jordan'],
      ['AHMED M*** H***', 'Ahmed M*** H***'],
      ['محمد عبد الرحمن', 'محمد عبد الرحمن'],
      ['mona.k@instapay', 'mona.k@instapay'],
      ['+20 100 555 0199', '+20 100 555 0199'],
    ],
  ],
])('%s', (_description, cases) => {
  test.each(cases)('%s', (descriptor, expected) => {
    expect(cleanMerchantName(descriptor)).toBe(expected);
  });
});

test('returns an empty string for punctuation', () => {
  expect(cleanMerchantName(' * - ')).toBe('');
});
