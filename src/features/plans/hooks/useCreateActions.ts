import type { MenuAction } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PLAN_ICONS } from '@/shared';

const FORM_ROUTES = [
  ['goal', 'GoalForm'],
  ['circle', 'CircleForm'],
  ['debt', 'DebtForm'],
  ['installment', 'InstallmentForm'],
] as const;

/** Returns one action for each kind of plan, which opens its form. */
export function useCreateActions(): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return FORM_ROUTES.map(([kind, routeName]) => ({
    ...PLAN_ICONS[kind],
    label: t(`plans.kinds.${kind}.title`),
    subtitle: t(`plans.kinds.${kind}.hint`),
    onPress: () => navigation.navigate(routeName),
  }));
}
