import { formatInviteCode, parseInviteCode } from '@safi/core/account';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, EmptyMessage, Screen, Text, TextField, toErrorMessage, useIsStacked, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { ErrorNotice } from '../ErrorNotice';

const MALFORMED_CODE_MESSAGE = toErrorMessage('sharedLedger.errors.malformedCode');

const formSchema = z.object({ code: z.string().transform(parseInviteCode).pipe(z.string(MALFORMED_CODE_MESSAGE)) });

interface CodeStepProps {
  initialCode: string | undefined;
  isBusy: boolean;
  error: Error | null;
  onSubmit: (code: string) => void;
}

export function CodeStep({ initialCode, isBusy, error, onSubmit }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  // With large text, the illustration would push the field out of view.
  const hasLargeText = useIsStacked();
  const form = useZodForm(formSchema, { code: initialCode ? formatInviteCode(initialCode) : '' });
  const submitForm = form.handleSubmit(({ code }) => onSubmit(code));

  async function pasteCode(): Promise<void> {
    const code = parseInviteCode(await clipboard.readText());
    if (!code) return form.setError('code', { message: MALFORMED_CODE_MESSAGE });
    form.setValue('code', formatInviteCode(code));
    await submitForm();
  }

  return (
    <Screen
      title={t('sharedLedger.join.title')}
      hasOfflineBanner={false}
      footer={<Button label={t('common.actions.continue')} isBusy={isBusy} onPress={submitForm} />}
    >
      {hasLargeText ? (
        <Text variant="callout" color="secondary">
          {t('sharedLedger.join.message')}
        </Text>
      ) : (
        <View>
          <EmptyMessage
            icon={Ticket}
            tint="purple"
            scene="message"
            title={t('sharedLedger.join.heading')}
            message={t('sharedLedger.join.message')}
          />
        </View>
      )}
      <ErrorNotice error={error} />
      <TextField
        control={form.control}
        name="code"
        label={t('sharedLedger.invite.codeTitle')}
        labelAction={{ label: t('sharedLedger.join.paste'), onPress: pasteCode }}
        placeholder="XXXX-XXXX-XXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
