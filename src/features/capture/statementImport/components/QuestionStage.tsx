import type { Question, QuestionOption, StatementSettings } from '@safi/core/capture';
import { getCurrencyLabel } from '@safi/core/reference';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import Table from 'lucide-react-native/icons/table';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow, RowGroup, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { Prompt } from './Prompt';
import { StageScreen, type StageProps } from './StageScreen';

interface QuestionStageProps extends StageProps {
  question: Question;
  currency: string;
  onAnswer: (answer: StatementSettings) => void;
}

export function QuestionStage({ question, currency, onAnswer, ...stage }: QuestionStageProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatDate } = useFormatter();
  const { setting, example, options } = question;

  function describeOption({ answer, reading }: QuestionOption): ComponentProps<typeof ItemRow> {
    if (answer.year) return { icon: CalendarDays, title: String(answer.year), subtitle: formatDate(reading, 'full') };
    if (answer.dateOrder) {
      return {
        icon: CalendarDays,
        title: formatDate(reading, 'long'),
        subtitle: t(`statementImport.dateOrders.${answer.dateOrder}`),
      };
    }
    if (answer.encoding)
      return { icon: Languages, title: reading, subtitle: t(`statementImport.encodings.${answer.encoding}`) };
    if (answer.decimalSeparator) return { icon: Coins, title: `${reading} ${getCurrencyLabel(currency, language)}` };
    if (setting === 'sheetName') return { icon: Table, title: reading };
    if (setting === 'sourceWallet') return { icon: Wallet, title: reading || t('statementImport.allWallets') };
    return reading === 'debit'
      ? {
          icon: ArrowUpRight,
          tint: 'orange',
          title: t('statementImport.roles.debit'),
          subtitle: t('statementImport.debitHint'),
        }
      : {
          icon: ArrowDownLeft,
          tint: 'green',
          title: t('statementImport.roles.credit'),
          subtitle: t('statementImport.creditHint'),
        };
  }

  return (
    <StageScreen {...stage}>
      <Prompt
        title={t(`statementImport.questions.${setting}.title`)}
        message={t(`statementImport.questions.${setting}.message`)}
      />
      {example !== '' && (
        <View className="gap-1 rounded-card bg-tonal px-4 py-5">
          <Text variant="caption" align="center">
            {t('statementImport.fromFile')}
          </Text>
          <Text variant={setting === 'isPositiveDebit' ? 'bodyStrong' : 'title'} align="center">
            {isolateNumber(example, language)}
          </Text>
        </View>
      )}
      <RowGroup>
        {options.map((option, index) => (
          <ItemRow
            key={index}
            tint="purple"
            {...describeOption(option)}
            hasChevron
            onPress={() => onAnswer(option.answer)}
          />
        ))}
      </RowGroup>
    </StageScreen>
  );
}
