import type { TextSpan } from '@safi/core/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, Text } from '@/components';
import { detectTextDirection, getScriptDirection, type Direction } from '@/i18n/bidi';
import { hasOverlap, type FormatTarget } from '../../formatTargets';

interface TargetPickerProps {
  text: string;
  targets: readonly FormatTarget[];
  amountSpan?: TextSpan;
  merchantSpan?: TextSpan;
  onSelect: (target: FormatTarget) => void;
}

interface DirectionRun {
  direction: Direction;
  targets: FormatTarget[];
}

/** Groups consecutive words of the direction opposite to the text's, which a flex row would otherwise reverse. */
function groupIntoRuns(text: string, targets: readonly FormatTarget[]): DirectionRun[] {
  const textDirection = detectTextDirection(text);
  const runs: DirectionRun[] = [];
  for (const target of targets) {
    const direction = getScriptDirection(text.slice(target.start, target.end)) ?? textDirection;
    const lastRun = runs.at(-1);
    if (direction !== textDirection && lastRun?.direction === direction) lastRun.targets.push(target);
    else runs.push({ direction, targets: [target] });
  }
  return runs;
}

/** Shows `text` with its amounts as chips. Its words become chips once an amount is selected. */
export function TargetPicker({ text, targets, amountSpan, merchantSpan, onSelect }: TargetPickerProps): ReactNode {
  function renderTarget(target: FormatTarget): ReactNode {
    const label = text.slice(target.start, target.end);
    const isSelectable = target.kind === 'amount' || (target.kind === 'word' && amountSpan !== undefined);
    if (!isSelectable)
      return (
        <Text key={target.start} variant="callout" color="secondary">
          {label}
        </Text>
      );
    const isSelected = hasOverlap(target, amountSpan) || hasOverlap(target, merchantSpan);
    return <Chip key={target.start} label={label} isSelected={isSelected} onPress={() => onSelect(target)} />;
  }

  return (
    <View className="rounded-inset bg-background px-3 py-2">
      <View className="flex-row flex-wrap items-center gap-x-1.5" style={{ direction: detectTextDirection(text) }}>
        {groupIntoRuns(text, targets).map((run, index) => (
          <View
            key={index}
            className="max-w-full flex-row flex-wrap items-center gap-x-1.5"
            style={{ direction: run.direction }}
          >
            {run.targets.map(renderTarget)}
          </View>
        ))}
      </View>
    </View>
  );
}
