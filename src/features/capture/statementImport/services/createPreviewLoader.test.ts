import { buildTestData, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { createProgressListener } from '@/components/createProgressListener';
import { createFakeFiles } from '~/dev/fakes/fakeFiles';
import { createPreviewLoader } from './createPreviewLoader';
import { addLayout, type RememberedLayout } from './rememberedLayouts';

const CSV = 'Date,Description,Amount\n2026-03-14,Café,-12.50';

function loadPreview(
  content: string | Uint8Array,
  layout: Partial<RememberedLayout> = {},
  signal = new AbortController().signal,
) {
  const files = createFakeFiles();
  const data = buildTestData({ wallets: [buildTestWallet()] });
  return createPreviewLoader(
    files,
    files.addFile('statement.csv', content),
  )({
    settings: {},
    target: { data, wallet: data.wallets[0]!, now: TEST_NOW },
    layouts: addLayout([], { walletId: 'bank', layoutKey: 'date|description|amount', settings: {}, ...layout }),
    onProgress: createProgressListener(signal, () => {}),
  });
}

test.each(['latin1', 'utf8'] as const)('reads a %s file when windows-1252 is remembered', async (encoding) => {
  const result = await loadPreview(Buffer.from(CSV, encoding), { settings: { encoding: 'windows-1252' } });

  expect(result).toMatchObject({ preview: { rows: [{ description: 'Café' }] } });
});

test("ignores the sign remembered for another wallet's layout", async () => {
  const result = await loadPreview(CSV, { walletId: 'card', settings: { isPositiveDebit: true } });

  expect(result).toMatchObject({ preview: { debitMinor: 12_50 } });
});

test('asks for the year of each file', async () => {
  const result = await loadPreview(CSV.replace('2026-03-14', '14 Mar'), { settings: { year: 2025 } });

  expect(result).toMatchObject({ question: { setting: 'year' } });
});

test('stops when the signal aborts', async () => {
  await expect(loadPreview(CSV, {}, AbortSignal.abort())).rejects.toThrow('aborted');
});
