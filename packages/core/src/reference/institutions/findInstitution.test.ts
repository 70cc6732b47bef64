import { findInstitution } from './findInstitution';

test.each([
  ['a sender id', 'VF-Cash', 'EG', 'eg-vodafone-cash'],
  ['a sender id in another case and spacing', 'bank alahly', 'EG', 'eg-nbe'],
  ['an Android package', 'com.adcb.bank', 'AE', 'ae-adcb'],
  ['a sender id from another country', 'AlRajhiBank', 'EG', 'sa-al-rajhi'],
  ['a shared sender id in Egypt', 'HSBC', 'EG', 'eg-hsbc'],
  ['a shared sender id in Bahrain', 'HSBC', 'BH', 'bh-hsbc'],
  ['the name of a local bank with no known sender id', 'BankAudi', 'LB', 'lb-bank-audi'],
  ['a local name before a foreign sender id', 'SAIB', 'EG', 'eg-saib'],
  ['the name of a foreign app', 'Revolut', 'IE', 'gb-revolut'],
])('identifies %s', (_description, sender, userCountry, expectedId) => {
  expect(findInstitution(sender, userCountry)?.id).toBe(expectedId);
});

test.each(['', ' - ', 'Mum', 'Cash', 'Exchange Bank'])('returns undefined for "%s" in Egypt', (sender) => {
  expect(findInstitution(sender, 'EG')).toBeUndefined();
});
