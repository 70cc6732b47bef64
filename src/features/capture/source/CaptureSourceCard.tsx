import { listTransactionCaptures } from '@safi/core/capture';
import type { Transaction } from '@safi/core/records';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedText, LinkButton, RowGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useCaptureLabels } from './useCaptureLabels';
import { useSeparateCapture } from './useSeparateCapture';

/** Quotes the captures of `transaction`. Renders nothing when it has none. */
export function CaptureSourceCard({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatOrigin } = useCaptureLabels();
  const separateCapture = useSeparateCapture();
  const captures = listTransactionCaptures(usePersonalAccountData(), transaction);
  if (captures.length === 0) return null;

  return (
    <RowGroup>
      {captures.map((capture) => (
        <View key={capture.id} className="gap-2 p-3.5">
          <Text variant="caption">{formatOrigin(capture)}</Text>
          <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
          {capture.id !== transaction.captureId && (
            <LinkButton
              icon={Unlink}
              label={t('inbox.source.separate')}
              onPress={() => separateCapture(capture.id)}
              className="-mb-3 -mt-1.5 self-start"
            />
          )}
        </View>
      ))}
    </RowGroup>
  );
}
