import type { TermList } from '../termList';

export const NUMBER_WORDS: Record<number, TermList> = {
  0: `zero, صفر`,
  1: `one, واحد, واحدة, وحدة, wa7ed, wahed`,
  2: `two, اثنين, اثنان, اتنين, ثنين, تنين, ثنتين, جوج, زوج, etnen, etneen, itnen, jouj`,
  3: `three, ثلاث, ثلاثة, تلات, تلاتة, تلت, ثلث, talata, talat, tlata`,
  4: `four, أربع, أربعة, ربعة, arba3a, arba3`,
  5: `five, fiver, خمس, خمسة, khamsa, 5amsa, khamas, 5amas`,
  6: `six, ست, ستة, setta, sitta`,
  7: `seven, سبع, سبعة, sab3a, saba3`,
  8: `eight, ثمان, ثماني, ثمانية, تمن, تمان, تمانية, تمنية, tamanya`,
  9: `nine, تسع, تسعة, تسعود, tes3a, tis3a`,
  10: `ten, tenner, عشر, عشرة, 3ashara, 3ashra, 3achra`,
  11: `eleven, أحد عشر, إحدى عشر, حداشر, احداشر, احدعش, حدعش, ايدعش, حداش, 7edashar`,
  12: `twelve, اثنا عشر, اثني عشر, اتناشر, اطناشر, اثنعش, اطنعش, طنعش, اتناش, طناش, etnashar`,
  13: `thirteen, تلتاشر, تلاتاشر, ثلاثطعش, ثلطعش, تلطعش, تلطاش, talatashar`,
  14: `fourteen, اربعتاشر, اربعطاشر, اربعطعش, اربعتعش, ربعطاش, arba3tashar`,
  15: `fifteen, خمستاشر, خمسطاشر, خمسطعش, خمستعش, خمسطاش, خمستاش, khamastashar, 5amastashar`,
  16: `sixteen, ستاشر, سطاشر, ستطعش, سطعش, سطاش, settashar`,
  17: `seventeen, سبعتاشر, سبعطاشر, سبعطعش, سبعتعش, سبعطاش, saba3tashar`,
  18: `eighteen, تمنتاشر, تمنطاشر, ثمنطعش, تمنطعش, تمنطاش, tamantashar`,
  19: `nineteen, تسعتاشر, تسعطاشر, تسعطعش, تسعتعش, تسعطاش, tesa3tashar`,
  20: `twenty, عشرين, عشرون, 3eshreen, 3eshrin, 3ishreen, 3ishrin, 3achrin`,
  30: `thirty, ثلاثين, ثلاثون, تلاتين, talateen, talatin, tlatin`,
  40: `forty, fourty, أربعين, أربعون, ربعين, arbe3een, arbe3in, arba3een, arba3in`,
  50: `fifty, خمسين, خمسون, khamseen, khamsin, 5amseen, 5amsin`,
  60: `sixty, ستين, ستون, setteen, settin, sitteen`,
  70: `seventy, سبعين, سبعون, sab3een, sab3in`,
  80: `eighty, ثمانين, ثمانون, تمانين, tamaneen, tamanin`,
  90: `ninety, تسعين, تسعون, tes3een, tes3in`,
  200: `couple hundred, couple of hundred, مئتين, مئتان, مائتين, مائتان, مئتي, مائتي, ميتين, متين, مياتين, meteen, miteen, metein, mitin`,
  300: `ثلاثمائة, ثلاثمئة, ثلاثمية, ثلثمية, تلتمية, تلاتمية, تلتميت, toltomeya, tultumeya`,
  400: `أربعمائة, أربعمئة, أربعمية, ربعمية, ربعميت, أربعميت, rob3omeya`,
  500: `خمسمائة, خمسمئة, خمسمية, خمسميت, khomsomeya, 5omsomeya, khamsmeya`,
  600: `ستمائة, ستمئة, ستمية, ستميت, sottomeya`,
  700: `سبعمائة, سبعمئة, سبعمية, سبعميت, sob3omeya`,
  800: `ثمانمائة, ثمانمئة, ثمانمية, ثمنمية, تمنمية, تمانمية, تمنميت, tomnomeya`,
  900: `تسعمائة, تسعمئة, تسعمية, تسعميت, tos3omeya`,
  2000: `couple thousand, couple of thousand, couple grand, ألفين, ألفان, ألفي, alfen, alfeen, alfein, alfin`,
  2_000_000: `مليونين, مليونان`,
};

export const SCALE_WORDS: Record<number, TermList> = {
  100: `hundred, مائة, مئة, مية, ميت, ميات, meya, miya, mya, meet`,
  1000: `thousand, grand, k, ألف, ألفا, آلاف, تلاف, تالاف, alf, alaf, talaf, mille`,
  1_000_000: `million, millions, m, مليون, ملايين, ملاين, melyon, malyon`,
};

export const FRACTION_WORDS: Record<number, TermList> = {
  0.25: `quarter, a quarter, ربع, rob3`,
  0.5: `half, a half, half a, نص, نصف, nos, noss, nus`,
  0.75: `three quarters, ثلاثة أرباع, ثلاث أرباع, تلات أرباع, تلت أرباع`,
};

/** Number words that also mean "water", "lady", "pair", "price" or "a". */
export const AMBIGUOUS_NUMBER_WORDS: TermList = `
  one, grand, مية, ميت, ست, زوج, تمن, ثلث, واحد, واحدة, وحدة, meya, meet, mille`;
