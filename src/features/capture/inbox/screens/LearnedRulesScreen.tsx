import type { MatchAnswer, MerchantRule, SenderFormat } from '@safi/core/records';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement, ReactNode } from 'react';

import { EmptyMessage, RowGroupItem, Screen, ScreenList, SectionHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { usePersonalAccountData } from '@/storage';
import { MatchAnswerRow, MerchantRuleRow, SenderFormatRow } from '../components/LearnedRuleRows';

interface RuleItem {
  record: MerchantRule | SenderFormat | MatchAnswer;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Returns one item for each of `records`, the most recently learned first. */
function listSectionItems(sectionTitle: string, records: readonly RuleItem['record'][]): RuleItem[] {
  return [...records]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map((record, index) => ({ record, sectionTitle, isFirst: index === 0, isLast: index === records.length - 1 }));
}

function renderRow(record: RuleItem['record']): ReactElement {
  if ('merchantKey' in record) return <MerchantRuleRow rule={record} />;
  return 'verdict' in record ? <MatchAnswerRow answer={record} /> : <SenderFormatRow format={record} />;
}

function renderItem({ item: { record, sectionTitle, isFirst, isLast } }: { item: RuleItem }): ReactElement {
  return (
    <>
      {isFirst && <SectionHeader isListItem title={sectionTitle} />}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        {renderRow(record)}
      </RowGroupItem>
    </>
  );
}

export function LearnedRulesScreen({ navigation }: ScreenProps<'LearnedRules'>): ReactNode {
  const { t } = useTranslation();
  const { merchantRules, matchAnswers, senderFormats } = usePersonalAccountData();
  const items = [
    ...listSectionItems(t('inbox.rules.merchants'), merchantRules),
    ...listSectionItems(
      t('transactions.linking.answers.title'),
      matchAnswers.filter(({ verdict }) => verdict !== 'ask'),
    ),
    ...listSectionItems(t('inbox.rules.formats'), senderFormats),
  ];

  return (
    <Screen title={t('inbox.rules.title')} isScrollable={items.length === 0}>
      {items.length === 0 ? (
        <EmptyMessage
          icon={GraduationCap}
          tint="purple"
          scene="message"
          title={t('inbox.rules.emptyTitle')}
          message={t('inbox.rules.emptyMessage')}
          action={{ label: t('inbox.rules.openInbox'), onPress: () => navigation.popTo('ReviewInbox') }}
        />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={({ record }) => record.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <Text variant="callout" color="secondary">
              {t('inbox.rules.message')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
