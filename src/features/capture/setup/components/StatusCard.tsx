import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { findLastArrival } from '../lastArrival';
import type { TestOutcome, TestResult } from '../testResult';

interface StatusCardProps {
  sendTest: () => Promise<TestOutcome>;
  /** No app can inspect an automation, so a test proves only Safi's own part. */
  needsAutomation: boolean;
}

function TestResultRow({ outcome, testedAt, needsAutomation }: TestResult & { needsAutomation: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  return (
    <View aria-live="polite">
      {outcome === 'passed' ? (
        <ItemRow
          icon={FlaskConical}
          tint="blue"
          title={t('captureSetup.test.passed', { time: formatInstant(testedAt) })}
          subtitle={t(needsAutomation ? 'captureSetup.test.automationUntested' : 'captureSetup.test.passedMessage')}
        />
      ) : (
        <ItemRow
          icon={CircleAlert}
          tint="amber"
          title={t('captureSetup.test.failed')}
          subtitle={t(`captureSetup.test.failures.${outcome}`)}
        />
      )}
    </View>
  );
}

/** A test never changes the first row, which shows real arrivals only. */
export function StatusCard({ sendTest, needsAutomation }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { clock } = useServices();
  const lastArrival = findLastArrival(usePersonalAccountData(), useSession().signedInAt);
  const hasArrival = lastArrival !== undefined;
  const [testResult, setTestResult] = useState<TestResult>();

  async function runTest(): Promise<void> {
    setTestResult({ outcome: await sendTest(), testedAt: clock.getNow() });
  }

  return (
    <RowGroup>
      <ItemRow
        icon={Radio}
        tint={hasArrival ? 'green' : 'neutral'}
        title={t(hasArrival ? 'captureSetup.status.last' : 'captureSetup.status.none')}
        subtitle={hasArrival ? formatInstant(lastArrival) : t('captureSetup.status.waiting')}
        control={<Button label={t('captureSetup.test.send')} variant="tonal" size="small" onPress={runTest} />}
      />
      {testResult && <TestResultRow {...testResult} needsAutomation={needsAutomation} />}
    </RowGroup>
  );
}
