import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, joinClasses, RowGroup, SectionHeader, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';

export interface Step {
  title: string;
  description: string;
  isDone: boolean;
  content: ReactNode;
}

interface StepRowProps extends Step {
  number: number;
  isCurrent: boolean;
  onPress: () => void;
}

function StepMarker({ number, isCurrent, isDone }: StepRowProps): ReactNode {
  const pendingClass = isCurrent ? 'bg-primary' : 'bg-tonal';
  return (
    <View
      className={joinClasses(
        'size-7 items-center justify-center rounded-full',
        isDone ? 'bg-incomeSoft' : pendingClass,
      )}
    >
      {isDone ? (
        <Icon icon={Check} size={15} color="income" />
      ) : (
        <Text variant="label" weight="bold" color={isCurrent ? 'onPrimary' : 'secondary'} maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      )}
    </View>
  );
}

function StepRow(props: StepRowProps): ReactNode {
  const { title, description, content, isDone, isCurrent, onPress } = props;
  const { t } = useTranslation();
  return (
    <View className="px-3.5">
      <Touchable
        aria-expanded={isCurrent}
        accessibilityLabel={isDone ? t('captureSetup.guide.doneStep', { title }) : title}
        onPress={onPress}
        className="min-h-[50px] flex-row items-center gap-3 py-2"
      >
        <StepMarker {...props} />
        <Text variant="bodyStrong" className="flex-1">
          {title}
        </Text>
      </Touchable>
      {isCurrent && (
        <View className="-mt-3 gap-2 pb-3 ps-10">
          <Text variant="caption">{description}</Text>
          {content}
        </View>
      )}
    </View>
  );
}

interface StepListProps {
  steps: Step[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Numbered steps of which the current one is expanded. Its two parts are direct children of the parent's column. */
export function StepList({ steps, currentIndex, onSelect }: StepListProps): ReactNode {
  const { t } = useTranslation();
  const nextAction = { label: t('common.actions.next'), onPress: () => onSelect(currentIndex + 1) };
  return (
    <>
      <SectionHeader
        title={t('captureSetup.guide.progress', { number: currentIndex + 1, total: steps.length })}
        action={currentIndex < steps.length - 1 ? nextAction : undefined}
      />
      <RowGroup>
        {steps.map((step, index) => (
          <StepRow
            key={step.title}
            {...step}
            number={index + 1}
            isCurrent={index === currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </RowGroup>
    </>
  );
}
