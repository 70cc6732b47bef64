export { calculateRate, convertAmount, invertRate, multiplyRates, scaleAmount } from './convertAmount';
export { CURRENCY_CODES, getCurrencyExponent, isCurrencyCode } from './currency';
export { formatDecimal, formatMoney } from './formatMoney';
export { MAX_AMOUNT_MINOR, type Money } from './money';
export { roundEstimate } from './roundEstimate';
