import { listAutomationSteps, listCaptureMethods } from './guides';

test.each([
  ['GB', '26.0', 'applePay'],
  ['SA', '26.0', 'phone'],
  ['GB', '16.7', 'phone'],
])('in %s, iOS %s leads with the method %s', (country, osVersion, expectedMethod) => {
  expect(listCaptureMethods({ platform: 'ios', osVersion }, country, false)[0]).toBe(expectedMethod);
});

test('before iOS 27, the guide creates a shortcut between the trigger and the action', () => {
  expect(listAutomationSteps({ platform: 'ios', osVersion: '26.0' }, 'phone')).toEqual([
    'openAutomation',
    'chooseEveryMessage',
    'createShortcut',
    'addIntent',
    'passMessage',
  ]);
});
