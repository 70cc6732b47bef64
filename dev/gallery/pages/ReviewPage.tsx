import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AmountText,
  Button,
  Card,
  HighlightedText,
  IconButton,
  ItemRow,
  Screen,
  showToast,
  StatusPill,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { ignorePress, useSampleText } from '../useSampleText';

const ALERTS = [
  {
    name: 'Seoudi Market',
    icon: ShoppingBasket,
    tint: 'green',
    amountMinor: 64_450,
    text: 'Your card 4417 was charged EGP 644.50 at SEOUDI MARKET on 08/01 at 09:12.',
    fields: ['4417', 'EGP 644.50', 'SEOUDI MARKET'],
  },
  {
    name: 'Cash withdrawal',
    nameAr: 'سحب نقدي',
    icon: Banknote,
    tint: 'neutral',
    amountMinor: 200_000,
    text: 'تم سحب 2000 جم من بطاقتك 4417 عبر الصراف الآلي',
    fields: ['2000 جم', '4417'],
  },
] as const;

function AlertCard({ alert }: { alert: (typeof ALERTS)[number] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatLast4, formatName } = useFormatter();
  const selectText = useSampleText();
  const spans = alert.fields.map((field) => ({
    start: alert.text.indexOf(field),
    end: alert.text.indexOf(field) + field.length,
  }));

  return (
    <Card className="gap-2">
      <ItemRow
        isFlush
        icon={alert.icon}
        tint={alert.tint}
        title={formatName(alert)}
        subtitle={formatDetails(t('common.walletTypes.card'), 'CIB', formatLast4('4417'))}
        trailing={<AmountText amountMinor={alert.amountMinor} currency="EGP" size="medium" />}
      />
      <HighlightedText text={alert.text} spans={spans} />
      <View className="flex-row flex-wrap items-center justify-end gap-1.5">
        <StatusPill label={selectText('Looks right', 'تبدو صحيحة')} tint="green" icon={Check} className="grow" />
        <View className="flex-row items-center gap-1.5">
          <IconButton icon={X} accessibilityLabel={t('common.actions.discard')} onPress={ignorePress} />
          <IconButton icon={Pencil} accessibilityLabel={t('common.actions.edit')} onPress={ignorePress} />
          <Button label={t('common.actions.add')} size="small" onPress={ignorePress} />
        </View>
      </View>
    </Card>
  );
}

export function ReviewPage(): ReactNode {
  const selectText = useSampleText();
  return (
    <Screen
      title={selectText('Review', 'المراجعة')}

      actions={
        <IconButton icon={ClipboardPaste} accessibilityLabel={selectText('Paste', 'لصق')} onPress={ignorePress} />
      }
      footer={
        <Button
          testID="showToast"
          icon={CheckCheck}
          label={selectText('Add all that look right (2)', 'إضافة كل ما يبدو صحيحًا (2)')}
          onPress={() => showToast({ message: selectText('Added 2 entries', 'أُضيفت معاملتان'), onUndo: ignorePress })}
        />
      }
    >
      {ALERTS.map((alert) => (
        <AlertCard key={alert.name} alert={alert} />
      ))}
    </Screen>
  );
}
