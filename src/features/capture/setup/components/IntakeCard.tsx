import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ItemRow, LinkButton, Notice, RowGroup, Text, useIsOnline } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { IntakeToken } from '../hooks/useIntakeToken';
import { CopyButton } from './CopyButton';

function ValueRow({ name, value, testID }: { name: string; value: string; testID: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-2.5">
      <View className="flex-1">
        <Text variant="caption">{name}</Text>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle" testID={testID}>
          {value}
        </Text>
      </View>
      <CopyButton name={name} text={value} />
    </View>
  );
}

/** The address and the token that an automation needs. */
export function IntakeCard({ token, isLoaded, isIssued, createToken }: IntakeToken): ReactNode {
  const { t } = useTranslation();
  const { intakeUrl } = useServices().serverFunctions;
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Notice icon={CloudOff} message={t('captureSetup.intake.offline')} />}
      <RowGroup>
        <ValueRow name={t('captureSetup.intake.address')} value={intakeUrl} testID="intake-address" />
        {token === undefined ? (
          <ItemRow
            icon={KeyRound}
            tint="blue"
            title={t('captureSetup.intake.token')}
            subtitle={t(isIssued ? 'captureSetup.intake.tokenElsewhere' : 'captureSetup.intake.tokenPurpose')}
            control={
              <Button
                label={t(isIssued ? 'captureSetup.intake.replace' : 'captureSetup.intake.create')}
                size="small"
                isDisabled={!isLoaded || !isOnline}
                onPress={createToken}
              />
            }
          />
        ) : (
          <ValueRow name={t('captureSetup.intake.token')} value={token} testID="intake-token" />
        )}
        {token !== undefined && isOnline && (
          <LinkButton
            label={t('captureSetup.intake.replaceToken')}
            onPress={createToken}
            className="mx-3.5 self-start"
          />
        )}
      </RowGroup>
      <Text variant="caption" className="px-0.5">
        {t('captureSetup.intake.summary')}
      </Text>
    </>
  );
}
