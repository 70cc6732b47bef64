import type { MetalGrade } from '@safi/core/wallets';

import { useTranslation } from '@/i18n';

export function useFormatGrade(): (grade: MetalGrade) => string {
  const { t } = useTranslation();
  return ({ metal, karat }) => (metal === 'gold' ? t('zakat.metals.gold', { karat }) : t('common.walletTypes.silver'));
}
