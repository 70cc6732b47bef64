import type { AccountLine } from '@safi/core/home';
import { useState, type ReactNode } from 'react';

import { AmountText, ItemRow, RowGroup, SectionHeader, StatusPill, Touchable, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { TextsSheet } from './TextsSheet';

interface AccountsSectionProps {
  lines: readonly AccountLine[];
  mainCurrency: string;
  onOpen: (walletId: string) => void;
}

function useAccountSubtitle({ account, choice, joinedWalletName, availableMinor }: AccountLine): string {
  const { t } = useTranslation();
  const { formatLast4, formatAmount } = useFormatter();
  const { wallet, debitCardLast4, captures } = account;
  if (!choice.isIncluded) return t('moneySetup.leftOut');
  if (joinedWalletName !== undefined) return t('moneySetup.accounts.sameAs', { name: joinedWalletName });
  if (availableMinor !== undefined)
    return t('moneySetup.accounts.available', { amount: formatAmount(availableMinor, wallet.currency) });
  if (debitCardLast4.length > 0)
    return t('moneySetup.accounts.withCard', { digits: debitCardLast4.map(formatLast4).join(' ') });
  return captures.length > 0
    ? t('moneySetup.textCount', { count: captures.length })
    : t(`common.walletTypes.${choice.type}`);
}

function AccountRow({
  line,
  mainCurrency,
  onOpen,
}: Omit<AccountsSectionProps, 'lines'> & { line: AccountLine }): ReactNode {
  const { t } = useTranslation();
  const { choice, balanceMinor, question } = line;
  const { id, currency } = line.account.wallet;
  const { icon, tint } = WALLET_ICONS[choice.type];
  return (
    <ItemRow
      icon={icon}
      tint={choice.isIncluded ? tint : 'neutral'}
      title={choice.name}
      titleColor={choice.isIncluded ? undefined : 'secondary'}
      subtitle={useAccountSubtitle(line)}
      trailing={
        !question &&
        balanceMinor !== undefined && (
          <AmountText amountMinor={balanceMinor} currency={currency} hasCurrencyLabel={currency !== mainCurrency} />
        )
      }
      control={
        question && (
          <Touchable className="min-h-11 justify-center" onPress={() => onOpen(id)}>
            <StatusPill
              tint={question === 'cardKind' ? 'amber' : 'blue'}
              label={t(`moneySetup.accounts.questions.${question}`)}
            />
          </Touchable>
        )
      }
      onPress={() => onOpen(id)}
    />
  );
}

export function AccountsSection({ lines, ...rowProps }: AccountsSectionProps): ReactNode {
  const { t } = useTranslation();
  const [areTextsOpen, setAreTextsOpen] = useState(false);
  if (lines.length === 0) return null;
  const accountCount = lines.filter(({ choice, joinedWalletName }) => choice.isIncluded && !joinedWalletName).length;
  const hasTexts = lines.some(({ account }) => account.captures.length > 0);
  return (
    <>
      <SectionHeader
        title={t('moneySetup.accounts.count', { count: accountCount })}
        action={hasTexts ? { label: t('moneySetup.seeTexts'), onPress: () => setAreTextsOpen(true) } : undefined}
      />
      <RowGroup>
        {lines.map((line) => (
          <AccountRow key={line.account.wallet.id} line={line} {...rowProps} />
        ))}
      </RowGroup>
      {areTextsOpen && (
        <TextsSheet
          title={t('moneySetup.allTexts')}
          captures={lines.flatMap(({ account }) => account.captures)}
          onClose={() => setAreTextsOpen(false)}
        />
      )}
    </>
  );
}
