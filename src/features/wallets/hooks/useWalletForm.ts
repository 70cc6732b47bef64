import { findWallet, isCreditWallet, listRecordedObservations } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getAssetPair, planAssetTrade, planSaveRate, planSaveWallet } from '@safi/core/wallets';

import { showToast, useDiscardGuard, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useRecordId } from '@/shared';
import { useAccountData, useRecordStore } from '@/storage';
import { createWalletFormSchema, type WalletForm, type WalletFormOutput } from '../form/walletFormSchema';
import { buildWallet, getAssetTrade, getWalletFormDefaults } from '../form/walletFormValues';

/** Edits `wallet`, or creates one without it. `submitForm` saves and leaves the screen. */
export function useWalletForm(wallet: Wallet | undefined): { form: WalletForm; submitForm: () => Promise<void> } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { commitChanges } = useRecordStore();
  const accountData = useAccountData();
  const { ledger, profile } = accountData;
  const cardKind = wallet?.type === 'card' && !isCreditWallet(accountData, wallet) ? 'prepaid' : 'credit';
  // A version 1 card's 0 stood for a blank field, and saving must not make it a typed 0.
  const hasOpeningBalance = wallet && listRecordedObservations(accountData, wallet).some(({ id }) => id === wallet.id);
  const today = useToday();
  const id = useRecordId(wallet?.id);
  const form = useZodForm(createWalletFormSchema, {
    ...getWalletFormDefaults({
      currency: ledger.currency,
      ...wallet,
      cardKind,
      openingBalanceMinor: hasOpeningBalance ? wallet.openingBalanceMinor : wallet?.openingBalanceMinor || undefined,
      country: wallet?.country ?? profile.country,
    }),
    tradeDate: today,
  });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  async function saveWallet(output: WalletFormOutput): Promise<void> {
    const { name, price } = output;
    const now = clock.getNow();
    await commitChanges((data) => {
      const draft = buildWallet(
        output,
        findWallet(data, id) ?? { id, ledgerId: data.ledger.id, openingBalanceAt: now },
      );
      const priceChanges =
        price === undefined ? [] : planSaveRate(data, { ...getAssetPair(draft), price, date: today });
      const trade = getAssetTrade(output);
      return [...(trade ? planAssetTrade(data, draft, trade, now) : planSaveWallet(data, draft)), ...priceChanges];
    });
    showToast({ message: wallet ? t('common.states.saved') : t('wallets.form.added', { name }) });
    disableGuard();
    navigation.goBack();
  }

  return { form, submitForm: form.handleSubmit(saveWallet) };
}
