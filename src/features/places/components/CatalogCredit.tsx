import type { CatalogSource } from '@safi/core/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export function CatalogCredit({ source }: { source: CatalogSource | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const { links } = useServices();
  if (!source) return null;

  const { credit, url, updatedOn } = source;
  const content = (
    <View className="min-h-11 justify-center">
      <Text variant="caption" align="center" color={url ? 'link' : 'secondary'}>
        {formatDetails(credit)}
      </Text>
      <Text variant="caption" align="center">
        {t('places.updatedOn', { date: formatDate(updatedOn, 'long') })}
      </Text>
    </View>
  );
  if (!url) return content;
  return (
    <Touchable role="link" onPress={() => links.openUrl(url)}>
      {content}
    </Touchable>
  );
}
