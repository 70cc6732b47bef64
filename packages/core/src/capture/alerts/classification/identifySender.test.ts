import { identifySender } from './identifySender';

test.each([
  ['Boubyan', 'unknown'],
  ['Dalia', 'contactName'],
])('the unlisted sender %s in Kuwait has the kind %s', (sender, expectedKind) => {
  const alert = { text: '', sender, channel: 'sms', receivedAt: 0 } as const;

  expect(identifySender(alert, { country: 'KW' }).kind).toBe(expectedKind);
});
