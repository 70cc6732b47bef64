import { MINUTE_MS } from '@safi/core/calendar';
import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';
import { ChevronButton } from './ChevronButton';

const DIGITS_STYLE: CSSProperties = {
  width: 76,
  borderRadius: 14,
  backgroundColor: 'color-mix(in srgb, currentColor 8%, transparent)',
  lineHeight: '56px',
  textAlign: 'center',
};

/** Wraps at midnight. */
function addMinutes(time: string, minuteCount: number): string {
  return new Date(Date.parse(`1970-01-01T${time}Z`) + minuteCount * MINUTE_MS).toISOString().slice(11, 16);
}

export function TimeStepper({ value, accentColor, onChange }: DatePickerProps): ReactElement {
  function renderColumn(unitName: string, digits: string, stepMinutes: number): ReactElement {
    return (
      <div style={{ display: 'grid', justifyItems: 'center' }}>
        <ChevronButton
          direction="up"
          label={`Increase ${unitName}`}
          color={accentColor}
          onPress={() => onChange(addMinutes(value, stepMinutes))}
        />
        <span style={DIGITS_STYLE}>{digits}</span>
        <ChevronButton
          direction="down"
          label={`Decrease ${unitName}`}
          color={accentColor}
          onPress={() => onChange(addMinutes(value, -stepMinutes))}
        />
      </div>
    );
  }

  return (
    <div dir="ltr" style={{ display: 'flex', alignItems: 'center', justifyContent: 'center', gap: 10, fontSize: 28 }}>
      {renderColumn('hours', value.slice(0, 2), 60)}
      <span>:</span>
      {renderColumn('minutes', value.slice(3), 5)}
    </div>
  );
}
