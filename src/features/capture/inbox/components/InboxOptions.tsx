import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState, type ReactNode } from 'react';

import { IconButton, ItemRow, RowGroup, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { AutoPostRow } from './AutoPostRow';
import { DiscardAllButton } from './DiscardAllButton';

const LINKS = [
  {
    route: 'CaptureHistory',
    icon: RotateCcw,
    tint: 'teal',
    titleKey: 'inbox.history.title',
    hintKey: 'inbox.options.historyHint',
  },
  {
    route: 'LearnedRules',
    icon: GraduationCap,
    tint: 'purple',
    titleKey: 'inbox.rules.title',
    hintKey: 'inbox.options.rulesHint',
  },
  { route: 'Senders', icon: ShieldQuestionMark, tint: 'amber', titleKey: 'senders.title', hintKey: 'senders.hint' },
  {
    route: 'CaptureSetup',
    icon: MessageSquareText,
    tint: 'green',
    titleKey: 'inbox.options.setup',
    hintKey: 'inbox.options.setupHint',
  },
] as const;

/** The header's "…" button and its sheet. */
export function InboxOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: (typeof LINKS)[number]['route']): void {
    setIsOpen(false);
    navigation.navigate(route);
  }

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('common.actions.more')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('inbox.options.title')}>
        <RowGroup>
          <AutoPostRow />
        </RowGroup>
        <RowGroup>
          {LINKS.map(({ route, icon, tint, titleKey, hintKey }) => (
            <ItemRow
              key={route}
              icon={icon}
              tint={tint}
              title={t(titleKey)}
              subtitle={t(hintKey)}
              hasChevron
              onPress={() => openRoute(route)}
            />
          ))}
        </RowGroup>
        <DiscardAllButton onConfirm={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
