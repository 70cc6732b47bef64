import type { Translator } from '@/i18n/translator';
import { createDeepLinkUrl } from '@/navigation/deepLinks';
import { QUICK_ACTION_NAMES, type QuickAction } from '@/services/quickActions';

/** The entries of the app icon's menu, which are also the buttons of the quick-log widget. */
export function listQuickActions(t: Translator): QuickAction[] {
  return QUICK_ACTION_NAMES.map((name) => ({
    name,
    title: t(`widgets.actions.${name}.title`),
    shortTitle: t(`widgets.actions.${name}.shortTitle`),
    url: createDeepLinkUrl({ target: name }),
  }));
}
