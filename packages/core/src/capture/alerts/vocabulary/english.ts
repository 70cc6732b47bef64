import type { Vocabulary } from './tags';

export const ENGLISH: Vocabulary = [
  [
    ['debit', 'past'],
    `debited, deducted, charged, spent, taken from|out, was|been taken, came|gone|went out, left your, has left, auto debited, autodebited, ve|have taken, we ve|have taken, we took, recovered from, billed on|to, was|been billed, been dr, is|was dr with|by`,
  ],
  [['debit'], `debit, dr transaction|txn|trx|amount|amt, deduction, outgoing, outward, outbound, money out`],
  [
    ['credit', 'past'],
    `credited, added to|into, been|was added, you|money|funds added, we ve|have added, landed, arrived, paid in|into, lodged, came|gone|went into, hit your, is in your, disbursed, been cr, is|was cr with|by`,
  ],
  [['credit'], `credit, cr transaction|txn|trx|amount|amt, incoming, inward, inbound, money in, income`],
  [['send', 'past'], `paid, settled, donated`],
  [
    ['send', 'transfer', 'past'],
    `sent, transferred, transfered, remitted, wired, moved, cashed out, you|thanks for remitting|transferring`,
  ],
  [['send', 'transfer', 'past', 'byUser'], `you transferred|moved, you ve|have transferred|moved, you cashed out`],
  [['receive', 'past'], `received, recieved, rcvd, you got`],
  [
    ['sentToUser', 'transfer', 'past'],
    `sent|paid|transferred|tipped you, sent|paid|transferred to you, you were sent, you ve|have been sent`,
  ],
  [['credit', 'past'], `you got|were paid, you ve|have been paid`],
  [
    ['receivedFromUser', 'past'],
    `received|got|accepted|claimed your, received the money you, we received|got, we ve|have received`,
  ],
  [
    ['transaction'],
    `transaction, trx, txn, trxn, trans, tran, cheque, cheque|check no, check #, inward|outward cheque|clearing`,
  ],
  // A bank blocks the amount of an approved purchase, and also blocks a suspicious one.
  [['purchase', 'possibleFailure'], `was blocked on|from`],
  [
    ['purchase'],
    `purchase, pos, point of sale, charge, chrge, spend, card|contactless|online payment, card transaction|txn|trx|usage, authorization, authorisation, pre auth|authorization|authorisation, hold, e commerce, ecommerce, ecom, eftpos, pay to merchant, merchant payment, subscription, donation, pin purchase|transaction|debit, pos|purchase credit union, checkcard`,
  ],
  [
    ['purchase', 'past'],
    `purchased, bought, was|been|is used, used for|at|on, you used, for using, swiped, utilised, utilized`,
  ],
  [['payment'], `payment, payments, pmt, pymt, autopay, paying, payment request`],
  [['payment', 'settlement'], `repayment, settlement`],
  [['bill'], `bill, invoice, sadad, efawateercom, installment, instalment, emi, loan, mortgage, utility`],
  [
    ['bill', 'debit'],
    `direct|auto|ach debit, sepa dd, sepa direct debit, ach|electronic|automatic|preauthorized withdrawal`,
  ],
  [['airtime'], `airtime, recharge, mobile|phone top up, mobile|phone topup, bundle`],
  [['airtime', 'past'], `recharged`],
  [
    ['transfer'],
    `transfer, transfers, trf, xfer, remittance, wire, zelle, ipn, instapay, cliq, wamd, fawri, fawran, aani, sarie, iburaq, swift, sepa, p2p, faster|instant payment, send money, tt`,
  ],
  [['transfer', 'send'], `standing order|instruction, automatic payment`],
  [['ownTransfer'], `between your accounts, between your own accounts`],
  [['withdrawal'], `withdrawal, withdraw, wdl, withdrawl`],
  [['withdrawal', 'debit', 'past'], `withdrawn, withdrew, took out, dispensed`],
  [['withdrawal', 'debit', 'past', 'byUser'], `you withdrew, you ve|have withdrawn`],
  [['atm'], `atm, cdm, ccdm, itm, cash machine, cashpoint`],
  [['atm', 'withdrawal'], `cash withdrawal|advance|out|wdl, cashout, cardless cash|withdrawal`],
  [['atm', 'withdrawal', 'debit', 'past'], `successfully cashed out`],
  [['atm', 'deposit'], `cash deposit|dep|lodgement`],
  [['deposit'], `deposit, lodgement, lodgment`],
  [['deposit', 'credit', 'past'], `deposited`],
  [['topup'], `top up, topup, funding, reload, load, add|adding money`],
  [['topup', 'credit'], `cash in, cashin`],
  [['topup', 'credit', 'past'], `cashed in`],
  [['topup', 'past'], `topped up, loaded, reloaded, funded, you|money added`],
  [['salary'], `salary, salry, payroll, wages, wage, paycheck, pension, payday`],
  [['earning'], `cashback, cash back, dividend, dividends, interest, profit, allowance, direct deposit|credit, payout`],
  [['earning', 'past'], `earned`],
  [
    ['refund'],
    `refund, chargeback, merchant|statement credit, issued a credit, purchase|pos credit, a|your|merchandise return, pos return, return of|purchase|transaction`,
  ],
  [['refund', 'past'], `refunded, credited back, returned to, reimbursed`],
  [['refund', 'past', 'to', 'own'], `is|are back in|on your`],
  [['reversal'], `reversal, reverse, void, purchase cancellation|return, correction, rev, rvsl`],
  [['reversal', 'past'], `reversed, voided, reverted, was|been|hold released`],
  [
    ['cardRepayment', 'payment', 'card', 'creditCard'],
    `credit card payment|repayment|settlement, card repayment|settlement`,
  ],
  [['receivedFromUser', 'payment', 'past'], `for your payment, for sending|making your|a payment`],

  [['amount'], `amount, amt, value, sum, total, amounting, totaling, totalling`],
  [['billed'], `equivalent, equiv, billed|billing|converted|local amount, billed as, approx, approximately`],
  [
    ['fee'],
    `fee, fees, charges, commission, vat, tax, service|transfer|bank|monthly charge, stamp duty, account|monthly|quarterly|annual maintenance, maintenance fee|fees|charge|charges, markup, late fee|fees, overdraft|annual|monthly|service|nsf fee, late payment fee|fees|charge, service|bank|transfer charges`,
  ],
  [
    ['balance'],
    `balance, bal, available, avl, avail, avbl, avlbl, left, remaining, available|avl|avail amount|funds, closing|ending balance|bal, that leaves`,
  ],
  [
    ['limit'],
    `limit, lmt, credit|cr limit|line|available, available|avl|avail credit, available to spend, you can still spend, open to buy, otb, overdraft|alert|spending limit`,
  ],
  [
    ['due', 'reminder'],
    `due, overdue, outstanding, minimum|min payment|amount|amt, statement balance, payable, owe, owing, arrears`,
  ],
  [
    ['threshold'],
    `more|less|greater|higher|lower than, over, above, below, under, exceeds, exceeded, exceeding, threshold, at least, preset|alert|chosen|specified amount, pre set amount`,
  ],
  [
    ['incidental'],
    `rate, fx, remaining amount|loan|installments, loan|points|reward|rewards balance, saved, discount, and earned, payments|transactions|purchases totalling|totaling, round|rounded up, daily|monthly|international limit, tip, left to spend, left in|of your budget, total spent|spend|spending, so far, receive|received|receiving|payout amount, worth, last|previous payment|balance, opening|old|prior|prev balance|bal, previous bal, balance|bal before, receiver|recipient|beneficiary gets|receives, next installment|instalment|payment, including|incl|includes|inc fee|fees|vat|tax|charges, inclusive of, including|includes a, last|previous|recent transactions|txns, last|previous transaction|txn|purchase`,
  ],
  [
    ['period'],
    `this|last week|month|year|cycle|period, this|last billing|statement cycle|period, so far, since payday|last`,
  ],
  [
    ['unit'],
    `points, pts, miles, days, day, hours, hrs, minutes, mins, months, years, seconds, gb, mb, units, shares, business|working days`,
  ],
  [
    ['reference'],
    `ref, reference, rrn, transaction|txn|trx|trans|transfer id|no|number|ref|code, approval|auth code, receipt no|number, confirmation number|no, conf, auth, trace no|number|id`,
  ],
  [
    ['identifier'],
    `call, tel, contact, dial, phone, mobile number|no, sms, text, whatsapp, help, hotline, id, order, invoice, cheque, check, cheque|check no, inward|outward cheque, branch, store, terminal, meter, promo|sort|zip|merchant|branch|swift|biller|discount code`,
  ],
  [['digitsLink'], `no, number, num, ending, ends, ended, ending|ends|ended in|with|by, last 4|four digits`],

  [['account'], `account, acct, acc, a c, ac, iban, checking, chk, ck, savings, chequing`],
  [
    ['card'],
    `card, visa, mastercard, cashback card, visa|mastercard classic|gold|platinum|titanium|signature|infinite|world`,
  ],
  [
    ['card', 'debitCard'],
    `mada, meeza, knet, debit|prepaid|atm|dr|eftpos|payroll|salary card, visa|mastercard debit, debit mastercard`,
  ],
  [
    ['card', 'creditCard'],
    `credit|cr|covered|charge|store card, cc, creditcard, visa|mastercard credit, cashback credit card, card credit`,
  ],
  [['account', 'wallet'], `wallet, e wallet, ewallet`],
  [['own'], `your, ur, left your, hit your, is in your`],
  [['otherParty'], `beneficiary, recipient, payee, receiver`],

  [['at'], `at`],
  [['from'], `from, frm, taken|recovered from, out of, left your`],
  [['from', 'payer'], `sender, remitter, payer`],
  [
    ['to'],
    `to, into, towards, toward, against, beneficiary, recipient, payee, receiver, added to|into, paid into, returned to, in favour|favor of`,
  ],
  [['in'], `in`],
  [['on'], `on, used|billed on`],
  [['with'], `with`],
  [['for'], `for, used for`],
  [['at'], `used at`],
  [['by'], `by`],
  [['via'], `via, through, using, thru, via|through payment link, via|through a|your payment link`],
  [
    ['nameLabel'],
    `merchant, merch, merchant name, provider, biller, vendor, retailer, point of sale, description, desc, location`,
  ],
  [['dateLabel'], `on, date, time, dated, value|transaction|txn date`],
  [['link'], `is, of, now, was, are, has, have, been, be, a, an, the, ve, s, just`],
  [
    ['boundary'],
    `you, we, it, this, and your, please, pls, thank, thanks, dear, tap, country, current, new balance, linked, details, being, as, customer, name, by self, apple|google|samsung|garmin pay|wallet, applepay, samsungpay, as requested, request, money, funds, qr code, chip and|& pin, pin|signature based`,
  ],
  [['balance'], `new balance`],
  [
    ['negation'],
    `not, wasn t, hasn t, haven t, isn t, didn t, couldn t, can t, cannot, won t, nothing was|has, no money|funds`,
  ],
  [['future'], `will, ll, shall, should, would, to be, about to, going to, due to be, expected, may take, once`],
  [
    ['disclaimer'],
    `if, in case, not you, wasn t you, to dispute|report|block|avoid|stop|unsubscribe|opt|view|know|convert, for more|details|help|assistance|inquiries|enquiry|enquiries|queries|any|further|declined|failed|lost|disputes|complaints, don t recognize|recognise, didn t make|do, not recognized|recognised, carrier, data rates, beware, will never|not ask, subject to, view, visit, log in to, learn more, never, never call, do not reply, reply|text|txt stop|help, stop to`,
  ],

  [
    ['success'],
    `successful, successfully, success, completed, approved, processed, posted, made, done, executed, confirmed, accepted, cleared, placed, occurred, authorized, authorised, collected, renewed, applied, levied, assessed, complete, went|gone through, honoured, honored, effected, performed, conducted, carried out, actioned, finalised, finalized, recorded, incurred, succeeded, was|been booked, was|been delivered`,
  ],
  [
    ['declined'],
    `declined, decline, rejected, failed, failure, unsuccessful, denied, refused, insufficient, not enough|sufficient, have enough, unable to, returned unpaid, was|been|cheque|check|payment returned, bounced, dishonoured, dishonored, didn t go through, didn t work, not go through, not be completed|processed|approved|authorized|authorised, incorrect|wrong|invalid pin|cvv|otp, we blocked|stopped, was blocked, timed out, attempt, attempted, couldn|can|didn t pay|send|process|make|take|collect, could|did not pay|send|process|make|take|collect, was|been stopped, unpaid due, sorry, unfortunately, regret, limit exceeded|reached, inactive, not allowed|permitted`,
  ],
  [['refund', 'past', 'to'], `was|been returned to`],
  [
    ['possibleFailure'],
    `reason, invalid, incorrect, wrong, error, expired, blocked, locked, frozen, restricted, suspended, disabled, stopped, removed, lifted, unavailable, unauthorized, unauthorised, incomplete, mismatch, problem, try again, tried, trying, exceeds|exceeded your|the daily|monthly|available|withdrawal|maximum, exceeds|exceeded limit|daily|monthly|card|credit|withdrawal|maximum`,
  ],
  [['adjusted'], `tip added, tip was added, added a tip, new|updated total`],
  [['cancelled'], `cancelled, canceled`],
  [
    ['acknowledged'],
    `request received|submitted|registered, received your request, request has been received|submitted|registered, under process|review, pending review|verification, being processed, in progress, pre approved, stop payment placed|request|order, converted to|into, been set up, been created, on hold`,
  ],
  [
    ['request'],
    `requested, requesting, requests, is asking, wants to split, asked you, payment|money request, request to pay, to verify|approve|authorize|authorise|authenticate, verify|approve|confirm|authorize|authorise a|your|this|the, awaiting|needs|requires|pending your, waiting for your, pending approval, did you, was this you, do you recognize|recognise, reply yes|y`,
  ],
  [
    ['reminder'],
    `reminder, remember to, statement, stmt, scheduled, upcoming, tomorrow, coming up, please|kindly pay|settle|ensure|fund, pay by|before|now, don t forget, is ready, renews, bill is, been issued|generated, billing alert, going|coming out, is set for, next week|month, matures`,
  ],
  [
    ['promotion'],
    `offer, offers, win, chance, enjoy, get, earn, save, up to, upto, apply now|today|for|online|via, t c|cs, terms, promo, promo code, discount, free, eligible, exclusive, limited time, pre approved|qualified, prequalified, double|triple your|the, bonus points, invite, refer a|friends, prize, voucher, starting from|at, as low as, off on|your|at, shop now, upgrade, hurry, congratulations, you won, claim, when you, unlock, don t miss, receive, per month|year|annum, %, convert, easy installments|instalments, valid until|till, redeem now, rewards waiting, split your, spread the cost`,
  ],
  [
    ['notice'],
    `activated, blocked, frozen, locked, updated, changed, increased, decreased, reduced, raised, expires, expired, expiring, login, logged|signed in, maintenance, dispatched, shipped, registered, opened, new device|payee|beneficiary, added to apple|google|samsung, added as, effective, summary, is set, been set, suspicious, unusual, went up|down, price, duplicate, budget, been|was waived`,
  ],
  [
    ['otp'],
    `otp, one time password|passcode|pin|code, onetime password, verification|security|activation|authentication|confirmation|login|access|secure|secret|authorization|authorisation|temporary|validation|identification|safekey code|pin|password, verification number, passcode, 2fa, sent a|the code, sent you a code, tac, mtan, secure|security|secret number|key`,
  ],
  [['approvalCode'], `approval|auth|transaction code`],
  [['code'], `code, pin, password, token, key`],
  [
    ['codeInstruction'],
    `valid for, expires|expire in|after, enter, use, to confirm|complete|verify|approve|authorize|authorise|authenticate|proceed|continue, to log|sign in, authorises, authorizes, authenticate, key|type in, quoting, to send`,
  ],
  [
    ['chat'],
    `i, me, my, im, lol, haha, bro, dude, mate, babe, hun, mum, mom, dad, u, ya, gonna, wanna, ok, okay, btw, can|could you, let s, he, she, cheers, thx, xx, love you, bucks, quid, that s, so that, each, sorry mate, tonight, last night, already, hey, pls, plz`,
  ],
  [
    [],
    `not present, was not present, paid off, credit money|union|agricole|libanais|suisse|one|mutuel|populaire|immobilier|europe|score, credit du maroc, cash app, can be used, no fee|fees, fee|interest|toll|duty free, refer stmt|statement, my account|card, due to, received a|an notification|message|alert, received a new notification|message`,
  ],
  [['branch'], `br, branch, bank, agent`],
  [['today'], `today, yesterday`],
  [['spend'], `spent, spend, spending`],
  [['inTransit'], `on the|its|their way`],
  [['toUser'], `to you`],
  [
    ['secrecy'],
    `not|never share|disclose|give|tell|reveal|provide|ask, never call, don t share|disclose|give|tell, keep|protect your, will never|not ask, dont share, confidential, keep it|this secret|private|safe`,
  ],
  [['foreign'], `international, foreign, overseas, abroad`],
  [['channel'], `phone|mobile|internet|online banking, mobile|banking app`],
  [['savingsPot'], `pot, vault, pocket, space, jar`],
  [['added'], `added to|into, been|was added, we ve|have added`],
  [['interest'], `interest`],
  [['order'], `order`],
  [['delivery'], `cash|pay|payment|payable on delivery, cod amount, out for delivery, your shipment|parcel`],
  [
    ['acknowledged', 'uncleared'],
    `subject to clearing|clearance|collection|realization|realisation, for|under clearing|collection, pending|awaiting clearance|clearing`,
  ],
  [['auxiliary'], `is, are, was, were, been, being`],
  [['auxiliary', 'boundary'], `we ve|have`],
  [['statusLabel'], `status, result`],
  [['pending'], `pending`],
  [['payment', 'pending'], `payment link`],
  [['bank'], `bank`],
  [['cash'], `cash deposit|dep|lodgement`],
];
