import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { setWindowMetrics } from '~/test/components/setWindowMetrics';
import { FontScaleLimit } from './fontScale';
import { Text } from './Text';

beforeEach(() => setWindowMetrics({ width: 390, fontScale: 2 }));

test('lets the platform scale body text to 200%', async () => {
  await renderComponent(<Text>Rent</Text>);

  expect(screen.getByText('Rent').props).toMatchObject({ allowFontScaling: true, maxFontSizeMultiplier: 2 });
});

test('takes its maximum scale from FontScaleLimit', async () => {
  await renderComponent(
    <FontScaleLimit maxScale={1.2}>
      <Text>Rent</Text>
    </FontScaleLimit>,
  );

  expect(screen.getByText('Rent')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

test('scales capped text itself on Android, where the cap does not reach the line height', async () => {
  await renderComponent(
    <Text variant="callout" maxFontSizeMultiplier={1.5}>
      Rent
    </Text>,
  );

  const isAndroid = Platform.OS === 'android';
  expect(screen.getByText('Rent')).toHaveProp('allowFontScaling', !isAndroid);
  expect(screen.getByText('Rent')).toHaveStyle(
    isAndroid ? { fontSize: 21, lineHeight: 30 } : { fontSize: 14, lineHeight: 20 },
  );
});
