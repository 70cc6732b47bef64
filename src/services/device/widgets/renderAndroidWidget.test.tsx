import type { Language } from '@safi/core/records';
import { buildTestData, TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { render, screen } from '@testing-library/react-native';
import { TextWidget } from 'react-native-android-widget';

import { buildSnapshot } from '@/features/widgets/snapshot/buildSnapshot';
import { renderAndroidWidget } from './renderAndroidWidget';

const goals = Array.from({ length: 8 }, () => ({ name: 'Laptop', savedMinor: 100, targetMinor: 400, currency: 'EGP' }));

function renderTexts(widgetName: string, height: number, language: Language = 'en'): string[] {
  const snapshot = buildSnapshot({
    data: buildTestData({ entitlements: [TEST_PRO_ENTITLEMENT] }),
    preferences: { language, theme: 'system', areAmountsHidden: false },
    goals,
    today: '2027-01-15',
  });
  render(renderAndroidWidget(snapshot, { widgetName, width: 320, height }, TEST_NOW).light);
  return screen.UNSAFE_getAllByType(TextWidget).map(({ props }) => props.text);
}

test.each([
  [110, 1],
  [157, 2],
  [158, 3],
  [300, 6],
  [600, 8],
])('draws whole rows only: a height of %i dp holds %i', (height, expectedRowCount) => {
  expect(renderTexts('Goals', height).filter((text) => text === 'Laptop')).toHaveLength(expectedRowCount);
});

test('puts the first button on the right in Arabic', () => {
  expect(renderTexts('QuickLog', 150, 'ar').at(-1)).toBe('مصروف');
});
