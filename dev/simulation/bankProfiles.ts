import type { Wallet } from '@safi/core/records';

export type MovementKind =
  'purchase' | 'foreignPurchase' | 'hold' | 'refund' | 'withdrawal' | 'salary' | 'sent' | 'received' | 'repayment';

/**
 * A kind with no template moves money and sends nothing. The placeholders are {amount}, {foreign}, {name},
 * {balance}, {reference}, {date} and {time}.
 */
type Templates = Partial<Record<MovementKind, string>>;

export interface SimulatedAccount extends Pick<Wallet, 'id' | 'type' | 'last4'> {
  creditLimitMinor?: number;
  sources: { sender: string; channel: 'sms' | 'notification'; templates: Templates }[];
}

/** One person's banks. The first account takes the salary and repays the cards. The wordings are model-written. */
export interface BankProfile {
  name: string;
  country: string;
  currency: string;
  timeZone: string;
  displayName: string;
  /** How the banks print the person's name. */
  ownNames: string[];
  accounts: SimulatedAccount[];
}

const UK_CARD_TEMPLATES: Templates = {
  purchase: 'Barclaycard\nYou spent £{amount} at {name} with your card ending 6630',
  refund: 'Barclaycard\nA refund of £{amount} from {name} has been credited to your card ending 6630',
  repayment: 'Barclaycard\nThanks, we have received your payment of £{amount} to your credit card ending 6630',
};

function buildUsCard(id: string, last4: string, repayment?: string): SimulatedAccount {
  const templates = {
    purchase: `Chase: You made a \${amount} transaction with {name} on your credit card ending in ${last4}.`,
    hold: `Chase: A pre-authorization hold of \${amount} was placed on your credit card ending in ${last4} at {name}.`,
    refund: `Chase: A refund of \${amount} from {name} was credited to your credit card ending in ${last4}.`,
    repayment,
  };
  const pushTemplates = { purchase: `Card ending in ${last4}\nYou spent \${amount} at {name}` };
  return {
    id,
    type: 'card',
    last4: [last4],
    sources: [
      { sender: '24273', channel: 'sms', templates },
      { sender: 'com.chase.sig.android', channel: 'notification', templates: pushTemplates },
    ],
  };
}

export const BANK_PROFILES: readonly BankProfile[] = [
  {
    name: 'Emirates, balances in most texts',
    country: 'AE',
    currency: 'AED',
    timeZone: 'Asia/Dubai',
    displayName: 'Dina Omar Khalil',
    ownNames: ['DINA OMAR KHALIL', 'DINA O KHALIL', 'DINA O*** K*****'],
    accounts: [
      {
        id: 'main',
        type: 'bank',
        last4: ['5102', '7741'],
        sources: [
          {
            sender: 'ADCBAlert',
            channel: 'sms',
            templates: {
              purchase:
                'Your debit card XXX7741 was used for AED{amount} at {name} on {date} {time}. Avl Bal is AED{balance}',
              foreignPurchase: 'Your debit card XXX7741 was used for USD{foreign} at {name} on {date} {time}.',
              refund: 'AED{amount} was refunded by {name} to your debit card XXX7741. Avl Bal is AED{balance}',
              withdrawal: 'AED{amount} withdrawn from acc. XXX5102 on {date} {time} at ATM. Avl Bal is AED{balance}',
              salary: 'Your salary of AED{amount} has been credited to your account XXX5102',
              sent: 'AED{amount} was transferred from your account XXX5102 to {name}. Avl Bal is AED{balance}',
              received: 'AED{amount} has been credited to your account XXX5102 on {date}. Avl Bal is AED{balance}',
            },
          },
        ],
      },
      {
        id: 'savings',
        type: 'bank',
        last4: ['3390'],
        sources: [
          {
            sender: 'EmiratesNBD',
            channel: 'sms',
            templates: {
              sent: 'AED {amount} has been debited from your account 3390. Ref {reference}. Available balance AED {balance}',
              received: 'You received AED {amount} from {name} in your account 3390. Available balance AED {balance}',
            },
          },
        ],
      },
      {
        id: 'card',
        type: 'card',
        last4: ['8824'],
        creditLimitMinor: 60_000_00,
        sources: [
          {
            sender: 'EmiratesNBD',
            channel: 'sms',
            templates: {
              purchase:
                'Purchase of AED {amount} with Credit Card ending 8824 at {name}. Avl Cr. Limit is AED {balance}',
              foreignPurchase:
                'Purchase of USD {foreign} with Credit Card ending 8824 at {name}. Avl Cr. Limit is AED {balance}',
              refund:
                'AED {amount} from {name} was refunded to your Credit Card ending 8824. Avl Cr. Limit is AED {balance}',
              repayment: 'Payment of AED {amount} has been received on your Credit Card ending 8824. Thank you',
            },
          },
        ],
      },
    ],
  },
  {
    name: 'Britain, only notifications',
    country: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    displayName: 'Tom Whitfield',
    ownNames: ['T WHITFIELD', 'MR TOM WHITFIELD', 'WHITFIELD T'],
    accounts: [
      {
        id: 'main',
        type: 'bank',
        last4: [],
        sources: [
          {
            sender: 'co.uk.getmondo',
            channel: 'notification',
            templates: {
              purchase: 'Monzo\nYou spent £{amount} at {name}',
              foreignPurchase: 'Monzo\nYou spent USD {foreign} (£{amount}) at {name}',
              refund: 'Monzo\n£{amount} refund from {name}',
              withdrawal: 'Monzo\nYou withdrew £{amount} at an ATM',
              salary: 'Monzo\nYour salary of £{amount} from NORTHWIND LTD has been paid in',
              sent: 'Monzo\nYou sent £{amount} to {name}',
              received: 'Monzo\nYou received £{amount} from {name}',
              repayment: 'Monzo\nYou paid £{amount} to BARCLAYCARD by Direct Debit',
            },
          },
        ],
      },
      {
        id: 'savings',
        type: 'bank',
        last4: [],
        sources: [
          {
            sender: 'com.starlingbank.android',
            channel: 'notification',
            templates: {
              sent: 'Payment sent\nYou sent £{amount} to {name}',
              received: 'Money in\n{name} sent you £{amount}',
            },
          },
        ],
      },
      {
        id: 'card',
        type: 'card',
        last4: ['6630'],
        sources: [{ sender: 'com.barclays.bca', channel: 'notification', templates: UK_CARD_TEMPLATES }],
      },
    ],
  },
  {
    name: 'United States, two cards and no balances',
    country: 'US',
    currency: 'USD',
    timeZone: 'America/New_York',
    displayName: 'Grace Okafor',
    ownNames: [],
    accounts: [
      {
        id: 'main',
        type: 'bank',
        last4: ['4408'],
        sources: [
          {
            sender: '24273',
            channel: 'sms',
            templates: {
              purchase: 'Chase acct 4408: You made a ${amount} debit card transaction with {name}.',
              withdrawal: 'Chase acct 4408: You made a ${amount} ATM withdrawal.',
              salary: 'Chase acct 4408: Your payroll direct deposit of ${amount} was credited.',
              sent: 'Chase acct 4408: You sent ${amount} to {name} with Zelle.',
              received: 'Chase acct 4408: You received ${amount} from {name} with Zelle.',
              repayment: 'Chase: ${amount} was debited from your account 4408 for your credit card payment.',
            },
          },
        ],
      },
      buildUsCard('card', '1177', 'Chase: We received your payment of ${amount} to your credit card ending in 1177.'),
      buildUsCard('secondCard', '9053', 'Chase: Thank you for your payment of ${amount} to your credit card 9053.'),
    ],
  },
  {
    name: 'Qatar, in Arabic with unworded directions',
    country: 'QA',
    currency: 'QAR',
    timeZone: 'Asia/Qatar',
    displayName: 'Hamad Salem',
    ownNames: [],
    accounts: [
      {
        id: 'main',
        type: 'bank',
        last4: ['2265', '6019'],
        sources: [
          {
            sender: 'QNB',
            channel: 'sms',
            templates: {
              purchase: 'تم خصم {amount} ر.ق من بطاقة الخصم 6019 لدى {name}. الرصيد المتاح {balance} ر.ق',
              foreignPurchase: 'تم خصم USD {foreign} من بطاقة الخصم 6019 لدى {name}. الرصيد المتاح {balance} ر.ق',
              withdrawal: 'سحب نقدي {amount} ر.ق من الصراف الآلي بالبطاقة 6019. الرصيد المتاح {balance} ر.ق',
              salary: 'تم إيداع راتب بمبلغ {amount} ر.ق في حسابك 2265. الرصيد المتاح {balance} ر.ق',
              sent: 'QAR {amount} Fawran entry, account 2265, on {date}. Balance QAR {balance}',
              received: 'QAR {amount} Fawran entry, account 2265, on {date}. Balance QAR {balance}',
              repayment: 'تم خصم {amount} ر.ق من حسابك 2265 لسداد بطاقتك الائتمانية. الرصيد المتاح {balance} ر.ق',
            },
          },
        ],
      },
      {
        id: 'card',
        type: 'card',
        last4: ['7302'],
        sources: [
          {
            sender: 'QNB',
            channel: 'sms',
            templates: {
              purchase: 'عملية شراء بمبلغ {amount} ر.ق ببطاقتك الائتمانية 7302 لدى {name} في {date} {time}',
            },
          },
        ],
      },
    ],
  },
];
