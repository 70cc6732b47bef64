import { ApiError, INTAKE_TEST_TEXT } from '@safi/core/api';
import { useEffect, useState } from 'react';

import { requestConfirmation, showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { getIntakeTokenKey } from '@/session/intakeTokenKey';
import { usePersonalAccountData } from '@/storage';
import type { TestOutcome } from '../testResult';

const OUTCOME_BY_HTTP_STATUS: Record<number, TestOutcome> = { 200: 'passed', 401: 'revokedToken' };

export interface IntakeToken {
  /** The token that this phone holds. */
  token: string | undefined;
  isLoaded: boolean;
  /** The account has a token, on this phone or not. */
  isIssued: boolean;
  /** Asks for confirmation when it would revoke a token. */
  createToken: () => Promise<void>;
  sendTest: () => Promise<TestOutcome>;
}

export function useIntakeToken(): IntakeToken {
  const { t, language } = useTranslation();
  const { secureStorage, serverFunctions } = useServices();
  const { profile, ledger, intakeStatus } = usePersonalAccountData();
  const [stored, setStored] = useState<{ token?: string }>();
  const storageKey = getIntakeTokenKey(profile.id);
  const token = stored?.token;
  const isIssued = token !== undefined || intakeStatus?.tokenCreatedAt !== undefined;

  useEffect(() => {
    secureStorage.getItem(storageKey).then(
      (value) => setStored({ token: value ?? undefined }),
      () => setStored({}),
    );
  }, [secureStorage, storageKey]);

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('captureSetup.intake.replaceTitle'),
      message: t('captureSetup.intake.replaceMessage'),
      confirmLabel: t('captureSetup.intake.replace'),
      isDestructive: true,
    });
  }

  async function requestToken(): Promise<void> {
    const locale = { language, country: profile.country, timeZone: ledger.timeZone };
    const response = await serverFunctions.callFunction('createIntakeToken', { locale });
    // The server has revoked the previous token, so the new one is shown even if the write fails.
    setStored(response);
    await secureStorage.setItem(storageKey, response.token);
  }

  async function createToken(): Promise<void> {
    if (isIssued && !(await confirmReplacement())) return;
    try {
      await requestToken();
      if (isIssued) showToast({ message: t('captureSetup.intake.replaced') });
    } catch (error) {
      const code = error instanceof ApiError ? error.code : undefined;
      if (code === 'network') showToast({ kind: 'error', message: t('common.states.needsConnectionMessage') });
      else if (code === 'rateLimited') showToast({ kind: 'error', message: t('captureSetup.intake.rateLimited') });
      else throw error;
    }
  }

  async function sendTest(): Promise<TestOutcome> {
    if (token === undefined) return 'noToken';
    try {
      const { status } = await serverFunctions.postToIntake(token, { text: INTAKE_TEST_TEXT });
      return OUTCOME_BY_HTTP_STATUS[status] ?? 'unknown';
    } catch (error) {
      reportError('sendIntakeTest', error);
      return error instanceof ApiError && error.code === 'network' ? 'offline' : 'unknown';
    }
  }

  return { token, isLoaded: stored !== undefined, isIssued, createToken, sendTest };
}
