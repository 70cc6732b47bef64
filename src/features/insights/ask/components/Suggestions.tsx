import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { Chip, ChipRow, ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';

const SUGGESTIONS = [
  { name: 'food', icon: Utensils, tint: 'amber' },
  { name: 'afford', icon: ShoppingBag, tint: 'rose' },
  { name: 'compare', icon: Scale, tint: 'blue' },
  { name: 'categories', icon: ChartPie, tint: 'teal' },
  { name: 'largest', icon: Receipt, tint: 'orange' },
  { name: 'budget', icon: Target, tint: 'green' },
  { name: 'bills', icon: CalendarDays, tint: 'orange' },
  { name: 'subscriptions', icon: Repeat, tint: 'purple' },
  { name: 'average', icon: Calculator, tint: 'teal' },
  { name: 'balance', icon: Wallet, tint: 'blue' },
] as const;

export interface AskProps {
  onAsk: (question: string) => void;
}

export function SuggestionList({ onAsk, rowCount }: AskProps & { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {SUGGESTIONS.slice(0, rowCount).map(({ name, icon, tint }) => {
        const question = t(`ask.suggestions.${name}`);
        return <ItemRow key={name} icon={icon} tint={tint} title={question} onPress={() => onAsk(question)} />;
      })}
    </RowGroup>
  );
}

export function SuggestionChips({ onAsk }: AskProps): ReactNode {
  const { t } = useTranslation();
  const questions = SUGGESTIONS.map(({ name }) => t(`ask.suggestions.${name}`));
  return (
    <ChipRow isScrollable>
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </ChipRow>
  );
}
