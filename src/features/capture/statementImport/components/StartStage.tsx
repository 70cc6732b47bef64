import { listImports } from '@safi/core/capture';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Illustration, ItemRow, RowGroup, Screen, SectionHeader, StatusPill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useImportActions } from '../hooks/useImportActions';
import { AppImportSection } from './appExport/AppImportSection';
import { PastImportRow } from './PastImportRow';

const FORMATS = [
  { label: 'CSV', tint: 'blue' },
  { label: 'Excel', tint: 'green' },
  { label: 'PDF', tint: 'rose' },
  { label: 'OFX', tint: 'purple' },
  { label: 'QIF', tint: 'teal' },
] as const;

const HINTS = [
  { name: 'download', icon: Download, tint: 'blue' },
  { name: 'duplicates', icon: CopyCheck, tint: 'purple' },
  { name: 'privacy', icon: ShieldCheck, tint: 'green' },
] as const;

export function StartStage(): ReactNode {
  const { t } = useTranslation();
  const { pickFile } = useImportActions();
  const data = usePersonalAccountData();
  const imports = useMemo(() => listImports(data), [data]);

  return (
    <Screen
      title={t('statementImport.title')}
      footer={<Button icon={FileUp} label={t('statementImport.chooseFile')} onPress={pickFile} />}
    >
      <View className="items-center gap-2 pb-3 pt-2">
        <Illustration icon={FileUp} scene="list" />
        <Text role="heading" variant="heading" align="center">
          {t('statementImport.start.title')}
        </Text>
        <Text variant="callout" color="secondary" align="center" className="max-w-[300px]">
          {t('statementImport.start.message')}
        </Text>
        <View className="mt-1 flex-row flex-wrap justify-center gap-2">
          {FORMATS.map((format) => (
            <StatusPill key={format.label} {...format} />
          ))}
        </View>
      </View>
      <AppImportSection />
      {imports.length > 0 && <SectionHeader title={t('statementImport.history.title')} />}
      <RowGroup>
        {imports.length > 0
          ? imports.map((pastImport) => <PastImportRow key={pastImport.importId} pastImport={pastImport} />)
          : HINTS.map(({ name, ...iconProps }) => (
              <ItemRow
                key={name}
                {...iconProps}
                title={t(`statementImport.start.${name}.title`)}
                subtitle={t(`statementImport.start.${name}.hint`)}
              />
            ))}
      </RowGroup>
    </Screen>
  );
}
