import { act, screen } from '@testing-library/react-native';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

async function renderAndAnswerPrompt(answer: 'granted' | 'denied') {
  const { services } = await renderApp({ route: 'Settings' });
  services.push.setPromptAnswer(answer);
  await pressText('Allow notifications');
  return services;
}

test('a new brief time replaces the scheduled briefs', async () => {
  const { push, datePicker } = await renderAndAnswerPrompt('granted');

  await pressText('08:30');
  act(() => datePicker.selectValue('07:00'));
  await flushUpdates();

  expect(push.getScheduledNotifications()).toHaveLength(14);
  expect(push.getScheduledNotifications()[0]?.deliverAt).toBe(Date.parse('2027-01-16T05:00:00Z'));
});

test('turning the brief off cancels the scheduled briefs', async () => {
  const { push } = await renderAndAnswerPrompt('granted');
  expect(push.getScheduledNotifications()).toHaveLength(14);

  await pressText('Morning brief');

  expect(push.getScheduledNotifications()).toEqual([]);
});

test('a denied permission offers the phone settings', async () => {
  await renderAndAnswerPrompt('denied');

  expect(screen.getByText('Open phone settings')).toBeOnTheScreen();
});
