import { isUnreadableRow, type ImportPreview } from '@safi/core/capture';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import Coins from 'lucide-react-native/icons/coins';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface PreviewNoticesProps {
  preview: ImportPreview;
  onShowSkipped: () => void;
}

/** Warns about everything that can make the imported totals differ from the statement's. */
export function PreviewNotices({ preview, onShowSkipped }: PreviewNoticesProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { rows, balanceCheck, skippedRows, target } = preview;
  const unreadableCount = skippedRows.filter(isUnreadableRow).length;
  const foreignCount = skippedRows.filter(({ reason }) => reason === 'otherCurrency').length;
  const mismatchedRow =
    balanceCheck.status === 'differs' &&
    (rows.find(({ rowNumber }) => rowNumber >= balanceCheck.firstRowNumber) ?? rows.at(-1));

  return (
    <>
      {mismatchedRow && (
        <Notice
          tint="amber"
          icon={Scale}
          title={t('statementImport.preview.balanceDiffers')}
          message={t('statementImport.preview.balanceDiffersHint', { date: formatDate(mismatchedRow.date, 'long') })}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tint="amber"
          icon={TriangleAlert}
          message={t('statementImport.preview.unreadable', { count: unreadableCount })}
          action={{ label: t('statementImport.preview.show'), onPress: onShowSkipped }}
        />
      )}
      {foreignCount > 0 && (
        <Notice
          tint="amber"
          icon={Coins}
          title={t('statementImport.preview.foreign', { count: foreignCount })}
          message={t('statementImport.preview.foreignHint', {
            currency: getLocalizedCurrencyName(target.wallet.currency, language),
          })}
          action={{ label: t('statementImport.preview.changeWallet'), onPress: () => navigation.goBack() }}
        />
      )}
    </>
  );
}
