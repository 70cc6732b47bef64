import type { Capture, Draft } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { errorLog, reportError } from '@/diagnostics';
import { createTranslator } from '@/i18n';
import { renderApp, type RenderedApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const t = createTranslator('en');
const route = 'Diagnostics';

async function shareReport({ services }: RenderedApp) {
  await pressText(t('settings.diagnostics.share'));
  return services.files.sharedFiles[0]?.content;
}

function buildDiscardedCapture(channel: Capture['channel']): Draft<Capture> {
  const fields = { rawText: 'Paid EGP 75', sender: 'CIB', receivedAt: TEST_NOW, confidence: 0 };
  return { ...fields, id: channel, channel, state: 'discarded', countsTowardQuota: false };
}

beforeEach(() => errorLog.setState({ entries: [] }));

test('Settings opens the report without sharing it', async () => {
  const { services } = await renderApp({ route: 'Settings' });

  await pressText(t('settings.diagnostics.title'));

  expect(screen.getByText(t('settings.diagnostics.noErrors'))).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});

test('an error expands to its type and stack frames', async () => {
  reportError('parseAlert', new TypeError('Paid EGP 75 at Seoudi'));
  await renderApp({ route });

  await pressText('parseAlert');

  expect(screen.getByText(/^TypeError\s+at .*diagnostics\.test\.tsx/)).toBeOnTheScreen();
});

test('the shared file has the type of an error without its message', async () => {
  reportError('parseAlert', new TypeError('Paid EGP 75 at Seoudi'));

  const content = await shareReport(await renderApp({ route }));

  expect(content).toContain('parseAlert x1\nTypeError');
  expect(content).not.toMatch(/EGP|Seoudi/);
});

test('the shared file counts bank texts by state, without statement rows', async () => {
  const captures = [buildDiscardedCapture('sms'), buildDiscardedCapture('share'), buildDiscardedCapture('import')];

  const content = await shareReport(await renderApp({ route, records: { captures } }));

  expect(content).toContain('0 pending, 0 posted, 2 discarded');
});

test('the shared file states the app version', async () => {
  const app = await renderApp({ route });

  expect(await shareReport(app)).toContain(`Safi ${app.services.deviceInfo.appVersion} on iOS`);
});

test('the shared file states the sync state', async () => {
  expect(await shareReport(await renderApp({ route }))).toContain('Sync: synced, 0 unsynced, 0 refused');
});

test('a sync that stopped with a programming error links to its report', async () => {
  const { services } = await renderApp({ route: 'SyncStatus' });
  jest.spyOn(services.remoteStore, 'readDocuments').mockRejectedValue(new TypeError());
  await pressText(t('account.sync.syncNow'));

  await pressText(t('settings.diagnostics.title'));

  expect(screen.getByText('runSync')).toBeOnTheScreen();
});
