import { planOnboarding } from '@safi/core/account';
import { trimmedNameSchema } from '@safi/core/api';
import { CALENDAR_MONTHS, type PaySchedule } from '@safi/core/calendar';
import { buildScheduleFields, type NewAccount } from '@safi/core/ledger';
import { getPersonalLedgerId, ledgerSchema, payScheduleSchema, profileSchema } from '@safi/core/records';
import { COUNTRIES, getCountry } from '@safi/core/reference';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalAmountSchema, useZodForm } from '@/components';
import { useProviderNameStore } from '@/features/account';
import { setAwaitingStatement } from '@/features/capture';
import {
  buildWallet,
  createWalletFormSchema,
  getWalletFormDefaults,
  type WalletForm,
  type WalletFormOutput,
} from '@/features/wallets';
import { useTranslation } from '@/i18n';
import type { DeviceInfo } from '@/services/deviceInfo';
import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { useRecordStore } from '@/storage';

const profileFormSchema = z.object({
  displayName: trimmedNameSchema,
  country: profileSchema.shape.country,
  currency: ledgerSchema.shape.currency,
});
type ProfileValues = z.infer<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileValues, unknown, ProfileValues>;

interface MonthValues<Amount> {
  paySchedule: PaySchedule;
  priorSpending: Amount;
}
export type MonthForm = UseFormReturn<MonthValues<string>, unknown, MonthValues<number | undefined>>;

function createMonthSchema(currency: string): z.ZodType<MonthValues<number | undefined>, MonthValues<string>> {
  return z.object({
    paySchedule: payScheduleSchema,
    priorSpending: createOptionalAmountSchema(currency, { canBeZero: true }),
  });
}

interface OnboardingForms {
  profileForm: ProfileForm;
  monthForm: MonthForm;
  buildAccount: () => NewAccount;
  walletForm: WalletForm;
  /** Passes the chosen country and currency on to `walletForm`. */
  prepareWalletForm: () => void;
  /** Validates `walletForm`, then saves every form in one commit. */
  finishOnboarding: () => Promise<void>;
  /** Saves only the profile. The statement's import and summary supply the rest. */
  startWithStatement: () => Promise<void>;
}

/** Returns empty values when neither the region nor the time zone of the phone names a country. */
function detectRegion(deviceInfo: DeviceInfo): Pick<ProfileValues, 'country' | 'currency'> {
  const deviceTimeZone = deviceInfo.getTimeZone();
  const country =
    getCountry(deviceInfo.getRegionCode() ?? '') ?? COUNTRIES.find(({ timeZone }) => timeZone === deviceTimeZone);
  return { country: country?.code ?? '', currency: country?.currency ?? '' };
}

export function useOnboardingForms(): OnboardingForms {
  const { language } = useTranslation();
  const { clock, deviceInfo, haptics } = useServices();
  const { user } = useSession();
  const { userId, commitChanges } = useRecordStore();
  const providerName = useProviderNameStore(({ fullName }) => fullName) ?? user?.displayName ?? '';
  const region = detectRegion(deviceInfo);
  const profileForm = useZodForm(profileFormSchema, { ...region, displayName: providerName });
  const monthForm = useZodForm(() => createMonthSchema(profileForm.getValues('currency')), {
    paySchedule: CALENDAR_MONTHS,
    priorSpending: '',
  });
  const walletForm = useZodForm(createWalletFormSchema, getWalletFormDefaults(region));

  function prepareWalletForm(): void {
    const { country, currency } = profileForm.getValues();
    // The form lists only the banks of `country`, so a bank of the previous one would be saved unseen.
    if (country !== walletForm.getValues('country')) walletForm.setValue('institutionId', '');
    walletForm.setValue('country', country);
    walletForm.setValue('currency', currency);
  }

  function buildAccount(paySchedule = CALENDAR_MONTHS): NewAccount {
    const profile = profileFormSchema.parse(profileForm.getValues());
    return {
      ...profile,
      ...buildScheduleFields(paySchedule),
      userId,
      language,
      email: user?.email ?? '',
      timeZone: deviceInfo.getTimeZone(),
    };
  }

  async function saveAccount(walletOutput: WalletFormOutput): Promise<void> {
    const now = clock.getNow();
    const { paySchedule, priorSpending } = createMonthSchema(profileForm.getValues('currency')).parse(
      monthForm.getValues(),
    );
    // `planOnboarding` derives the id.
    const wallet = buildWallet(walletOutput, { id: '', ledgerId: getPersonalLedgerId(userId), openingBalanceAt: now });
    await commitChanges(planOnboarding(buildAccount(paySchedule), { wallet, priorSpendingMinor: priorSpending }, now));
    haptics.playFeedback('success');
  }

  async function startWithStatement(): Promise<void> {
    // The commit replaces onboarding with the app, which reads this on its first render.
    setAwaitingStatement(true);
    try {
      await commitChanges(planOnboarding(buildAccount(), undefined, clock.getNow()));
    } catch (error) {
      setAwaitingStatement(false);
      throw error;
    }
  }

  return {
    startWithStatement,
    profileForm,
    monthForm,
    walletForm,
    buildAccount,
    prepareWalletForm,
    finishOnboarding: walletForm.handleSubmit(saveAccount),
  };
}
