export interface MobileOperator {
  names: readonly string[];
  /** The institution id of its mobile wallet, by country. */
  walletIds?: Readonly<Record<string, string>>;
}

/** The mobile operators of the directory's countries, one entry per brand. */
export const MOBILE_OPERATORS: readonly MobileOperator[] = [
  { names: ['Vodafone', 'VF', 'فودافون'], walletIds: { EG: 'eg-vodafone-cash', QA: 'qa-ipay' } },
  { names: ['Etisalat', 'e&', 'eand', 'اتصالات'], walletIds: { EG: 'eg-e-and-money', AE: 'ae-e-and-money' } },
  {
    names: ['Orange', 'Mobinil', 'اورنج'],
    walletIds: { EG: 'eg-orange-cash', JO: 'jo-orange-money', MA: 'ma-orange-money' },
  },
  { names: ['WE', 'Telecom Egypt'], walletIds: { EG: 'eg-we-pay' } },
  { names: ['stc', 'Sawa', 'Jawwy'], walletIds: { BH: 'bh-stc-pay' } },
  { names: ['Mobily', 'موبايلي'], walletIds: { SA: 'sa-mobily-pay' } },
  { names: ['Zain', 'زين'], walletIds: { IQ: 'iq-zaincash', JO: 'jo-zain-cash' } },
  { names: ['FRiENDi'], walletIds: { SA: 'sa-friendi-pay' } },
  { names: ['du'], walletIds: { AE: 'ae-du-pay' } },
  { names: ['Ooredoo'], walletIds: { QA: 'qa-ooredoo-money' } },
  { names: ['Batelco'], walletIds: { BH: 'bh-beyon-money' } },
  { names: ['Omantel', 'عمانتل'], walletIds: { OM: 'om-ompay' } },
  { names: ['Umniah'], walletIds: { JO: 'jo-uwallet' } },
  { names: ['Asiacell'], walletIds: { IQ: 'iq-asiahawala' } },
  { names: ['Jawwal'], walletIds: { PS: 'ps-jawwal-pay' } },
  { names: ['Syriatel'], walletIds: { SY: 'sy-syriatel-cash' } },
  { names: ['Almadar', 'Almadar Aljadid'], walletIds: { LY: 'ly-sadad' } },
  { names: ['inwi'], walletIds: { MA: 'ma-inwi-money' } },
  // The directory lists no mobile wallet of these.
  { names: ['Virgin Mobile', 'Lebara', 'Salam Mobile', 'Red Bull Mobile', 'Renna', 'Korek', 'Alfa', 'touch', 'MTN'] },
  { names: ['Sudani', 'Libyana', 'Yemen Mobile', 'Sabafon', 'YOU', 'Maroc Telecom', 'IAM', 'Tunisie Telecom'] },
  { names: ['Mobilis', 'Djezzy', 'EE', 'O2', 'Three', 'giffgaff', 'Tesco Mobile', 'Sky Mobile', 'Lyca', 'VOXI'] },
  { names: ['SMARTY', 'eir', 'GoMo', 'Spark', 'One NZ', '2degrees', 'Skinny', 'AT&T', 'T-Mobile', 'Verizon'] },
  { names: ['Cricket', 'Boost Mobile', 'Mint Mobile', 'Tracfone'] },
];

/** What an operator writes before or after its brand in a sender id. "AD" marks advertising in the Gulf. */
export const OPERATOR_SENDER_AFFIXES: readonly string[] = (
  'AD My Info Care Offers Bill Mobile Telecom Prepaid EG Egypt Misr مصر SA KSA UAE KW Kuwait BH Bahrain QA Qatar ' +
  'OM Oman JO Jordan IQ Iraq PS SD Sudan Syria Yemen MA Maroc TN DZ UK IE NZ'
).split(' ');
