import { buildTestData } from '@safi/core/testing';

import { MAX_QUICK_ADD_LENGTH, parseQuickAdd } from './parseQuickAdd';

/** A Friday. */
const TODAY = '2027-01-15';
const data = buildTestData();

function parseItems(text: string) {
  return parseQuickAdd(data, text, TODAY);
}

function summarizeItems(text: string) {
  return parseItems(text).map(({ description, amount }) => `${description}=${amount?.digits ?? '?'}`);
}

describe('items', () => {
  test.each([
    ['tea 15, bus 9', ['Tea=15', 'Bus=9']],
    ['tea15,bus90', ['Tea=15', 'Bus=90']],
    ['tea 15 and bus 9', ['Tea=15', 'Bus=9']],
    ['tea 15\nbus 9', ['Tea=15', 'Bus=9']],
    ['شاي ١٥، باص ٩', ['شاي=15', 'باص=9']],
    ['shay 15 w otobis 9', ['Shay=15', 'Otobis=9']],
    ['shay 15,3aseer 40', ['Shay=15', '3aseer=40']],
  ])('a separator splits %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['sofa 7,400', ['Sofa=7,400']],
    ['sandals three hundred and ten', ['Sandals=310']],
    ['marks and spencer 900', ['Marks and spencer=900']],
    ['ورد ١٠٠', ['ورد=100']],
    ['عيش وجبنة ٥٠', ['عيش وجبنة=50']],
  ])('a separator inside a number, word or name does not split %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['بيض ٦٠ وبصل ٢٠ ولبن ٤٥', ['بيض=60', 'بصل=20', 'لبن=45']],
    ['ورد ١٠٠ وورق ٥٠', ['ورد=100', 'ورق=50']],
    ['بلايستيشن ٦٠ وشاي ١٥', ['بلايستيشن=60', 'شاي=15']],
    ['٥٠ شاي وباص ٨٠', ['شاي=50', 'باص=80']],
    ['شاي ١٥ وباص', ['شاي=15', 'باص=?']],
    ['دفعت خمسين جنيه شاي وتمانين باص', ['شاي=50', 'باص=80']],
  ])('an attached و after an amount splits %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['tea fifteen bus ninety five', ['Tea=15', 'Bus=95']],
    ['5 tea 10 bus', ['Tea=5', 'Bus=10']],
    ['I spent 45 on tea 80 on a bus', ['Tea=45', 'Bus=80']],
    ['tea 15 at Costa bus 9', ['Tea at Costa=15', 'Bus=9']],
    ['tea 15 2 cakes 60', ['Tea=15', '2 cakes=60']],
    ['غدا ٥ شاي بدينارين', ['غدا=5', 'شاي=2']],
    ['باص مية شاي خمسين', ['باص=100', 'شاي=50']],
    ['عصير ٢٥ مية ٨', ['عصير=25', 'مية=8']],
    ['massage 90 + 12 tip', ['Massage=90', 'Tip=12']],
    ['tea 4 sandals 70', ['Tea=4', 'Sandals=70']],
    ['milk 3 diapers 26', ['Milk=3', 'Diapers=26']],
    ['شاي ١٠ علبة مناديل ٢٢', ['شاي=10', 'علبة مناديل=22']],
  ])('speech without commas splits %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['4 juices 120', '4 juices=120'],
    ['4 juices 120 at Costa', '4 juices at Costa=120'],
    ['bought 30 eggs for 150', '30 eggs=150'],
    ['dinner 640 for 4', 'Dinner for 4=640'],
    ['iPhone 15 case 350', 'iPhone 15 case=350'],
    ['vitamin d3 drops 90', 'Vitamin d3 drops=90'],
    ['vitamin B12 75', 'Vitamin B12=75'],
    ['فيتامين ب١٢ ٧٥', 'فيتامين ب١٢=75'],
    ['apartment 7 cleaning 400', 'Apartment 7 cleaning=400'],
    ['نص كيلو لحمة ٢٢٠', 'نص كيلو لحمة=220'],
    ['ازازة مية كبيرة ١٠', 'ازازة مية كبيرة=10'],
    ['اتنين شاي وتلاتة قهوة ب١٢٠', 'اتنين شاي وتلاتة قهوة=120'],
    ['بنزين ٩٥ ب٧', 'بنزين ٩٥=7'],
    ['dafa3t 200 lel 7alla2', '7alla2=200'],
    ['socks 200 H&M', 'Socks H&M=200'],
    ['بدل فاقد ١٢٠', 'بدل فاقد=120'],
    ['7-Eleven 14', '7-Eleven=14'],
    ['aspirin 300mg 7', 'Aspirin 300mg=7'],
    ['hose 5m 19', 'Hose 5m=19'],
    ['3 pounds of lamb 27', '3 pounds of lamb=27'],
    ['A54 cover 9', 'A54 cover=9'],
    ['I-80 toll 6', 'I-80 toll=6'],
    ['ferry 3 adults 2 kids 48', 'Ferry 3 adults 2 kids=48'],
    ['تونة ٣ علبة ١٥٠', 'تونة ٣ علبة=150'],
    ['حجز ٢ غرفة ٩٠٠', 'حجز ٢ غرفة=900'],
    ['brunch with 3 cousins 75', 'Brunch with 3 cousins=75'],
    ['Uniqlo 3 shirts 66', 'Uniqlo 3 shirts=66'],
    ['٣ شاي و٢ عصير ٩٥', '٣ شاي و٢ عصير=95'],
    ['coat 90 instead of 140', 'Coat instead of 140=90'],
  ])('a quantity or a part of a name is not the amount of %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual([expected]);
  });

  test.each([
    ['rent 1 250', ['Rent=1 250']],
    ['rent 1\u202f250,50', ['Rent=1 250,50']],
    ['land 1 250 000', ['Land=1 250 000']],
    ['12 500 rent', ['Rent=12 500']],
    ['rent 1 250 tea 15', ['Rent=1 250', 'Tea=15']],
    ['bought a sofa for 4 120', ['Sofa=4 120']],
    ['ايجار ١٧ ٥٠٠ وشاي ١٥', ['ايجار=17 500', 'شاي=15']],
  ])('a space groups the thousands of %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['iPhone 15 900', ['900']],
    ['vitamin d3 250', ['250']],
    ['dinner for 4 120', ['120']],
    ['gym Jan 5 250', ['250']],
    ['بنزين ٩٢ ٤٠٠', ['400']],
    ['taxi at 5 120', ['120']],
    ['bus 42 150', ['150']],
    ['tea 15 250 g cheese 80', ['15', '80']],
  ])('a space separates two numbers in %j', (text, expected) => {
    expect(parseItems(text).map(({ amount }) => amount?.digits)).toEqual(expected);
  });

  test.each([
    ['bus 42 fare 3', ['Bus 42 fare=3']],
    ['train 905 ticket was $60', ['Train 905 ticket=60']],
    ['باص ٧٧ الأجرة ٨', ['باص ٧٧ الأجرة=8']],
    ['taxi 42 ticket 30', ['Taxi=42', 'Ticket=30']],
    ['bus 15 2 cakes 60', ['Bus=15', '2 cakes=60']],
    ['bus 3 fare', ['Bus fare=3']],
  ])('a number is a route only between a vehicle and its fare: %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each([
    ['dinner w friends 80', ['Dinner w friends=80']],
    ['dinner 80 w friends', ['Dinner w friends=80']],
    ['tea w Sam at Costa 9', ['Tea w Sam at Costa=9']],
    ['tea w/ milk 4', ['Tea w/ milk=4']],
    ['shay 15 w taxi', ['Shay=15', 'Taxi=?']],
    ['shay w taxi 80', ['Shay=?', 'Taxi=80']],
  ])('"w" splits only before another item: %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test.each(['pharmacy', 'one coffee', 'hotel 3 nights', 'vitamin k'])('%j has no amount', (text) => {
    expect(parseItems(text).map(({ amount }) => amount)).toEqual([undefined]);
  });

  test.each([
    ['1. tea 15\n2. bus 9', ['Tea=15', 'Bus=9']],
    ['15) tea', ['Tea=15']],
  ])('the first number of a line is a list marker only before another number: %j', (text, expected) => {
    expect(summarizeItems(text)).toEqual(expected);
  });

  test('a clause with only a date, amount or wallet joins its neighbour', () => {
    expect(parseItems('yesterday, tea, 15, by card')).toMatchObject([
      { description: 'Tea', date: { value: '2027-01-14' }, wallet: { type: 'card' } },
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ['3.2k', '3200'],
    ['1.5m', '1500000'],
    ['fifteen hundred', '1500'],
    ['two and a half thousand', '2500'],
    ['six point two five', '6.25'],
    ['nine dollars and five cents', '9.05'],
    ['3 pounds 50', '3.5'],
    ['120+15', '135'],
    ['3 x 40', '120'],
    ['3 x 1 250', '3750'],
    ['3 at 40 each', '120'],
    ['بسبعة وتلاتين', '37'],
    ['خمسة عشر', '15'],
    ['ألفين ونص', '2500'],
    ['مية وعشرين ألف', '120000'],
    ['١٢ ألف و٥٠٠', '12500'],
    ['عشرة إلا ربع', '9.75'],
    ['دينار ونص', '1.5'],
    ['٥ دنانير و٢٥٠ فلس', '5.25'],
    ['بدرهمين', '2'],
    ['b khamseen', '50'],
    ['18/month', '18'],
    ["2'400", '2 400'],
    ['a couple hundred', '200'],
    ['a dollar twenty', '1.2'],
    ['دينارين و٧٥٠', '2.75'],
    ['ثلاثة أرباع دينار', '0.75'],
  ])('reads %j as %s', (amountText, expected) => {
    expect(parseItems(`gift ${amountText}`)).toMatchObject([{ amount: { digits: expected } }]);
  });

  test.each([
    ['nine dollars forty for soup', '9.4'],
    ['٣ آلاف و٢٠٠ كنبة', '3200'],
  ])('reads the amount that opens %j as %s', (text, expected) => {
    expect(parseItems(text)).toMatchObject([{ amount: { digits: expected } }]);
  });

  test.each([
    ['EGP', '450'],
    ['USD', '4.5'],
  ])('reads "four fifty" in %s as %s', (currency, expected) => {
    const [item] = parseQuickAdd(buildTestData({}, { currency }), 'tea four fifty', TODAY);

    expect(item?.amount?.digits).toBe(expected);
  });

  test('the span of an amount indexes the text as typed', () => {
    const text = '  شايٌ   بـ ١٥ جنيه';
    const span = parseItems(text)[0]?.amount?.span;

    expect(text.slice(span?.start, span?.end)).toBe('١٥ جنيه');
  });
});

test.each([
  ['got 200 from dad', 'income'],
  ['got groceries 200', undefined],
  ['+200 tutoring', 'income'],
  ['بعت الموبايل ٣٠٠٠', 'income'],
  ['بعت لماما ٥٠٠', 'expense'],
  ['جالي فاتورة الغاز ٩٠', 'expense'],
  ['راتب السواق ٢٠٠٠', 'expense'],
  ['مكافأة للسواق ٢٠٠', 'expense'],
  ['استلمت شحنة ٢٤٠', 'expense'],
  ['الدكتورة خدت ٤٥٠', undefined],
  ['رجعت القميص وخدت ٣٥٠', 'refund'],
  ['مصاريف سحب ٨', undefined],
  ['salary paid 2800', undefined],
  ['350 from my aunt', 'income'],
  ['grandpa sent 60', 'income'],
  ['pizza from Mama Rosa 18', undefined],
  ['vinted sale 22', 'income'],
  ['noon refund 300', 'refund'],
  ['سحبت ٢٠٠٠', 'transfer'],
  ['credit card payment 900', 'transfer'],
  ['moved 900 from bank to cash', 'transfer'],
])('the wording of %j states the kind %s', (text, expected) => {
  expect(parseItems(text).map(({ kind }) => kind)).toEqual([expected]);
});

test('refuses a text above the length limit', () => {
  expect(() => parseItems('a'.repeat(MAX_QUICK_ADD_LENGTH + 1))).toThrow(RangeError);
});
