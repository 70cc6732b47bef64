import { listQuickActions } from '@/features/quickAdd';
import type { Translator } from '@/i18n';
import type { WidgetBody, WidgetKind } from '@/services/widgetSnapshot';

/** Returns an illustration of a Pro widget for a free account. It contains no amount. */
export function getSampleBody(t: Translator, name: WidgetKind): WidgetBody {
  if (name === 'QuickLog') return { actions: listQuickActions(t) };
  if (name === 'Goals') {
    return {
      rows: [
        { name: t('widgets.samples.emergencyFund'), value: '', ratio: 0.7, tone: 'accent' },
        { name: t('widgets.samples.trip'), value: '', ratio: 0.35, tone: 'accent' },
      ],
    };
  }
  return {
    rows: [
      { name: t('widgets.monthlyTarget'), value: '', ratio: 0.45, tone: 'ok' },
      { name: t('widgets.samples.food'), value: '', ratio: 0.85, tone: 'warning' },
    ],
  };
}
