import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildMessageFilters } from '@/features/capture/ingestion/buildMessageFilters';
import { REPOSITORY_ROOT } from '~/dev/cli/paths';
import { classifyMessage } from '~/dev/fakes/fakeMessageFilter';
import { readAllAlertSamples } from '~/scripts/alertSamples';

const SOURCE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/bank-capture/android/src/main/java/app/safi/bankcapture');
const SOURCE_PATHS = [
  ...['CaptureSettings', 'DurableFiles', 'MessageFilter', 'MessageQueue', 'RcsSender'].map((name) =>
    path.join(SOURCE_DIRECTORY, `${name}.kt`),
  ),
  ...['Driver.kt', 'JsonStandIn.kt'].map((name) => path.join(__dirname, name)),
];
const KOTLIN_RESULTS = { reject: 'REJECT', enqueue: 'ENQUEUE', enqueueWithBanner: 'ENQUEUE_WITH_BANNER' };
const BANNER = { title: 'التُقطت رسالة بنكية', body: 'Tap to see "it"', url: 'safi://inbox', channelName: 'Bank texts' };
const PURCHASE = { channel: 'sms', sender: '+201001234567', text: 'تم خصم 140 جم لدى UBER 🚕\nCard 4417' };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'safi-kotlin-'));
const jarPath = path.join(temporaryDirectory, 'driver.jar');
let dataDirectory: string;

/** Each call is a new process, as the receiver and the app can be. */
function runKotlin(command: string, lines: string[] = []) {
  const input = lines.map((line) => `${line}\n`).join('');
  return execFileSync('java', ['-jar', jarPath, command, dataDirectory], { input, encoding: 'utf8' })
    .split('\n')
    .slice(0, -1);
}

function buildSettings(platform: 'android' | 'ios') {
  const wallets = [{ senderPatterns: ['01001234567', 'NXB'] }];
  const choices = { smsEnabledAt: 1, packageNames: ['co.uk.getmondo', 'com.revolut.revolut'] };
  return { accountId: 'user1', banner: BANNER, ...buildMessageFilters({ platform, country: 'EG', wallets, choices }) };
}

beforeAll(() => void execFileSync('kotlinc', [...SOURCE_PATHS, '-include-runtime', '-d', jarPath]), 600_000);
beforeEach(() => void (dataDirectory = mkdtempSync(path.join(temporaryDirectory, 'data-'))));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test.each(['android', 'ios'] as const)('classifies every sample as TypeScript does, with the %s lists', (platform) => {
  const settings = buildSettings(platform);
  const messages = readAllAlertSamples().map(({ channel, sender, text }) => ({ channel, sender, text }));
  runKotlin('saveSettings', [JSON.stringify(settings)]);

  const results = runKotlin(
    'classifyMessages',
    messages.map((message) => JSON.stringify(message)),
  );

  const mismatches = messages.filter(({ channel, sender, text }, index) => {
    const filter = channel === 'sms' ? settings.smsFilter : settings.notificationFilter;
    return results[index] !== KOTLIN_RESULTS[classifyMessage(filter, sender, text)];
  });
  expect(mismatches).toEqual([]);
});

describe('settings', () => {
  test('are read back as they were saved', () => {
    runKotlin('saveSettings', [JSON.stringify(buildSettings('android'))]);

    expect(runKotlin('readSettings')).toEqual(['user1', ...Object.values(BANNER)]);
  });

  test('that version 1.0 stored still admit a text', () => {
    const filter = { senders: ['201001234567'], senderPatterns: [], keywords: ['خصم'], silentKeywords: [] };
    runKotlin('saveSettings', [
      JSON.stringify({ accountId: 'user1', banner: BANNER, smsFilter: filter, notificationFilter: filter }),
    ]);

    expect(runKotlin('classifyMessages', [JSON.stringify(PURCHASE)])).toEqual(['ENQUEUE']);
  });
});

describe('the queue', () => {
  const entries = Array.from({ length: 20 }, (_, index) => JSON.stringify({ ...PURCHASE, receivedAt: index + 1 }));

  test('returns every entry unchanged', () => {
    runKotlin('addEntries', entries);

    expect(runKotlin('readEntries', runKotlin('listEntryIds')).sort()).toEqual([...entries].sort());
  });

  test('deletes only the given entries', () => {
    const [keptId, ...deletedIds] = runKotlin('addEntries', entries);

    runKotlin('deleteEntries', deletedIds);

    expect(runKotlin('listEntryIds')).toEqual([keptId]);
  });

  test('does not list an interrupted write', () => {
    const entryIds = runKotlin('addEntries', entries.slice(0, 1));
    writeFileSync(path.join(dataDirectory, 'queue/1-interrupted.json.tmp'), '{"chan');

    expect(runKotlin('listEntryIds')).toEqual(entryIds);
  });

  test('leaves no file when it is deleted', () => {
    runKotlin('addEntries', entries);

    runKotlin('deleteQueue');

    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});

test.each([
  ['dune_bank_k3x9a2bq_agent@rbm.goog', 'base64', 'DUNE BANK'],
  ['dune-bank@rbm.goog', 'base64url', 'DUNE-BANK'],
  ['+201001234567', 'base64', ''],
] as const)('the RCS address %s in %s gives the sender "%s"', (address, encoding, expectedSender) => {
  const buffer = Buffer.concat([Buffer.from([0xff, 0xfe, 0x12, address.length]), Buffer.from(address)]);

  expect(runKotlin('findRcsSenders', [`proto:${buffer.toString(encoding)}`])).toEqual([expectedSender]);
});
