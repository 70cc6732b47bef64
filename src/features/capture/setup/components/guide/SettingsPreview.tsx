import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, Icon, Text } from '@/components';
import { CopyButton } from '../CopyButton';

export interface PreviewRow {
  label: string;
  icon?: LucideIcon;
  /** What the user enters or chooses. */
  value?: string;
  note?: string;
  isChecked?: boolean;
  copyText?: string;
}

function SettingRow({ label, icon, value, note, isChecked, copyText }: PreviewRow): ReactNode {
  return (
    <View className="min-h-[42px] flex-row flex-wrap content-center items-center gap-x-2">
      {icon && <Icon icon={icon} size={18} color="link" />}
      <Text variant="callout" className="max-w-[75%] py-1.5">
        {label}
      </Text>
      {value !== undefined && (
        <View className="ms-auto shrink flex-row items-center">
          <View className="my-1.5 shrink rounded-md bg-primarySoft px-1.5">
            <Text variant="callout" weight="semibold" color="link">
              {value}
            </Text>
          </View>
          {copyText !== undefined && <CopyButton name={label} text={copyText} />}
        </View>
      )}
      {note !== undefined && (
        <Text variant="caption" className="ms-auto">
          {note}
        </Text>
      )}
      {isChecked && (
        <View className="ms-auto">
          <Icon icon={CircleCheck} size={20} color="link" />
        </View>
      )}
    </View>
  );
}

/** A drawing of the settings that the user sees in the other app. */
export function SettingsPreview({ rows }: { rows: PreviewRow[] }): ReactNode {
  return (
    <View className="rounded-inset bg-background px-3">
      {rows.map((row, index) => (
        <Fragment key={row.label}>
          {index > 0 && <Divider />}
          <SettingRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}
