import { createInviteUrl, deriveInviteCode, formatInviteCode, parseInviteCode } from './inviteCode';

const CODE = 'AB10CD23EF45';

test.each([
  ['the formatted code', formatInviteCode(CODE)],
  ['lower case with spaces', ' ab10 cd23 ef45 '],
  ['letters typed for digits', 'ABlO-CD23-EF45'],
  ['Arabic-Indic digits', 'AB١٠-CD٢٣-EF٤٥'],
  ['a link', createInviteUrl(CODE)],
  ['a pasted message', 'Join “Trip-2027-June” on Safi:\nAB10-CD23-EF45\nsafi://join?code=AB10CD23EF45'],
])('parses %s', (_description, input) => {
  expect(parseInviteCode(input)).toBe(CODE);
});

test.each(['', 'AB10-CD23', 'AB10CD23EF456', 'see you at dinner'])('finds no code in "%s"', (input) => {
  expect(parseInviteCode(input)).toBeUndefined();
});

test('parses every derived code back to itself', () => {
  const codes = Array.from({ length: 100 }, (_, index) => deriveInviteCode(`secret${index}`));

  expect(codes.map(formatInviteCode).map(parseInviteCode)).toEqual(codes);
});
