import type { Wallet } from '@safi/core/records';

import type { TermList } from '../termList';

export const WALLET_TYPE_NAMES: readonly (readonly [type: Wallet['type'], phrases: TermList])[] = [
  ['cash', `cash, kash, especes, كاش, نقدا, نقدي, نقد`],
  [
    'card',
    `card, credit card, credit, visa, mastercard, amex, apple pay, google pay, carte, belvisa, bel visa
    بطاقة, بطاقتي, بطاقة ائتمان, بطاقة الائتمان, البطاقة الائتمانية, فيزا, فيزة, كارت, كرت, كريدت, كريدت كارد
    بطاقتي الائتمانية, ماستر كارد, أبل باي`,
  ],
  [
    'bank',
    `bank, bank account, bank transfer, debit, debit card, instapay, mada, knet
    بنك, حسابي, حساب البنك, تحويل بنكي, انستاباي, انستا باي, مدى, بطاقة مدى, كي نت, كليك`,
  ],
  [
    'mobile',
    `mobile wallet, e wallet, vodafone cash, vf cash, orange cash, etisalat cash, stc pay, zain cash
    المحفظة, محفظتي, فودافون كاش, اورنج كاش, اتصالات كاش, زين كاش, اس تي سي باي`,
  ],
];
