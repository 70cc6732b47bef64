import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import {
  ActionMenu,
  AmountText,
  Button,
  Card,
  GradientCard,
  ItemRow,
  Logo,
  Notice,
  ProPill,
  requestConfirmation,
  RowGroup,
  Screen,
  SelectionMark,
  SwitchRow,
} from '@/components';
import { useTranslation } from '@/i18n';
import { ignorePress, useSampleText } from '../useSampleText';

export function ControlsPage(): ReactNode {
  const { t } = useTranslation();
  const selectText = useSampleText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEnabled, setIsEnabled] = useState(true);
  const title = selectText('Morning brief', 'ملخص الصباح');

  const confirmDeletion = (): Promise<boolean> =>
    requestConfirmation({
      title: selectText('Delete this wallet?', 'هل تريد حذف هذه المحفظة؟'),
      message: selectText('This can’t be undone.', 'لا يمكن التراجع عن ذلك.'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });

  return (
    <Screen
      title={selectText('Controls', 'عناصر التحكم')}

      actions={<Logo size={44} />}
    >
      <Button testID="openMenu" label={t('common.actions.more')} onPress={() => setIsMenuOpen(true)} />
      <Button label={t('common.actions.continue')} variant="outline" onPress={ignorePress} />
      <Button label={t('common.actions.save')} variant="inverse" isBusy onPress={ignorePress} />
      <Button label={t('common.actions.save')} isDisabled onPress={ignorePress} />
      <RowGroup>
        <SwitchRow icon={Bell} tint="purple" title={title} value={isEnabled} onChange={setIsEnabled} />
        <SwitchRow
          title={title}
          subtitle={t('common.fields.optional')}
          value={!isEnabled}
          onChange={(value) => setIsEnabled(!value)}
        />
        <ItemRow
          icon={Languages}
          title={selectText('Language', 'اللغة')}
          value={selectText('English', 'العربية')}
          hasChevron
          onPress={ignorePress}
        />
        <ItemRow title={title} trailing={<ProPill />} hasChevron onPress={ignorePress} />
        <ItemRow
          icon={Bell}
          title={title}
          control={<Button label={t('common.actions.edit')} variant="tonal" size="small" onPress={ignorePress} />}
        />
      </RowGroup>
      <Card isSelected onPress={ignorePress}>
        <ItemRow
          isFlush
          leading={<SelectionMark isSelected />}
          title={selectText('Yearly', 'سنوي')}
          trailing={<AmountText amountMinor={79_900} currency="EGP" hasCurrencyLabel />}
        />
      </Card>
      <Notice
        tint="amber"
        title={t('common.states.unsynced')}
        message={t('common.states.offline')}
        action={{ label: t('common.actions.retry'), onPress: ignorePress }}
        onDismiss={ignorePress}
      />
      <Notice tint="red" message={t('common.errors.actionFailed')} />
      <GradientCard tint="rose">
        <AmountText amountMinor={-1_234_567_890_125} currency="KWD" size="hero" color="onPrimary" hasCurrencyLabel />
      </GradientCard>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('common.actions.more')}
        actions={[
          { label: t('common.actions.edit'), icon: Pencil, onPress: ignorePress },
          { label: t('common.actions.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </Screen>
  );
}
