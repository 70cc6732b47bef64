import { findInstitution } from '@safi/core/reference';
import { useMutation } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';

import {
  Button,
  EmptyMessage,
  ErrorState,
  LoadingState,
  PickerSheet,
  RowGroup,
  SectionHeader,
  SwitchRow,
} from '@/components';
import { useCaptureChoices } from '@/features/capture/ingestion/hooks/useCaptureChoices';
import { useTranslation } from '@/i18n';
import type { InstalledApp, NotificationAccess } from '@/services/bankCapture';
import { usePersonalAccountData } from '@/storage';

function AppSwitches({ apps }: { apps: InstalledApp[] }): ReactNode {
  const { t } = useTranslation();
  const { country } = usePersonalAccountData().profile;
  const { choices, saveChoices } = useCaptureChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isChosen = ({ packageName }: InstalledApp): boolean => choices.packageNames.includes(packageName);
  const listedApps = apps.filter(
    (app) => isChosen(app) || findInstitution(app.packageName, country) || findInstitution(app.label, country),
  );
  const otherApps = apps.filter((app) => !listedApps.includes(app));
  const addAction = { label: t('captureSetup.notifications.addApp'), icon: Plus, onPress: () => setIsPickerOpen(true) };

  function setAppChosen(packageName: string, isOn: boolean): Promise<void> {
    return saveChoices(({ packageNames }) => {
      const otherNames = packageNames.filter((name) => name !== packageName);
      return { packageNames: isOn ? [...otherNames, packageName] : otherNames };
    });
  }

  return (
    <>
      {listedApps.length === 0 ? (
        <EmptyMessage
          icon={Landmark}
          scene="list"
          title={t('captureSetup.notifications.noAppsTitle')}
          message={t('captureSetup.notifications.noAppsMessage')}
          action={addAction}
        />
      ) : (
        <>
          <SectionHeader title={t('captureSetup.notifications.apps')} />
          <RowGroup>
            {listedApps.map((app) => (
              <SwitchRow
                key={app.packageName}
                icon={Landmark}
                tint="blue"
                title={app.label}
                value={isChosen(app)}
                onChange={(isOn) => setAppChosen(app.packageName, isOn)}
              />
            ))}
          </RowGroup>
          <Button variant="tonal" {...addAction} />
        </>
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={addAction.label}
        options={otherApps.map(({ packageName, label }) => ({ value: packageName, label }))}
        onSelect={(packageName) => setAppChosen(packageName, true)}
      />
    </>
  );
}

export function BankAppList({ notificationAccess }: { notificationAccess: NotificationAccess }): ReactNode {
  // A query would persist the list of installed apps in the lookup cache.
  const {
    data: apps,
    isError,
    mutate: loadApps,
  } = useMutation({ mutationFn: () => notificationAccess.listInstalledApps() });
  useEffect(() => loadApps(), [loadApps]);

  if (isError) return <ErrorState onRetry={() => loadApps()} />;
  if (!apps) return <LoadingState rowCount={3} />;
  return <AppSwitches apps={[...apps].sort((first, second) => first.label.localeCompare(second.label))} />;
}
