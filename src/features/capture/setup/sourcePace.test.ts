import { buildTestAlert, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { isSourceSilent, listSourcePaces } from './sourcePace';

function buildTexts(sender: string, dayOffsets: number[]) {
  return dayOffsets.map((offset) =>
    buildTestAlert(`Purchase of EGP ${100 + offset}.00 at ${sender} CAFE`, -offset * 24 * 60, sender),
  );
}

test.each([
  ['a daily bank that has been silent for five days', [9, 8, 7, 6, 5], ['NBE']],
  ['a daily bank that has been silent for three days', [7, 6, 5, 4, 3], []],
  ['a monthly bank that has been silent for five weeks', [155, 125, 95, 65, 35], []],
  ['a monthly bank that has been silent for ten weeks', [190, 160, 130, 100, 70], ['NBE']],
  ['a bank with too few texts for a pace', [22, 21, 20], []],
  ['a bank that stopped months ago', [94, 93, 92, 91, 90], []],
])('beside a working bank, %s', (_name, dayOffsets, expectedNames) => {
  const inbox = replayTestAlerts([...buildTexts('NBE', dayOffsets), ...buildTexts('CIB', [4, 3, 2, 1, 0])]);

  const silentSources = listSourcePaces(inbox.getData()).filter((source) => isSourceSilent(source, TEST_NOW));

  expect(silentSources.map(({ name }) => name)).toEqual(expectedNames);
});
