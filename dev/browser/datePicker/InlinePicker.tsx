import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';
import { FONT_FAMILIES } from '@/theme/fonts';
import { COLORS } from '@/theme/tokens';
import { MonthCalendar } from './MonthCalendar';
import { TimeStepper } from './TimeStepper';

/** The preview's counterpart of the inline iOS picker. */
export function InlinePicker(props: DatePickerProps): ReactElement {
  const isArabic = props.language === 'ar';
  const style: CSSProperties = {
    width: '100%',
    maxWidth: 340,
    margin: '0 auto',
    color: COLORS[props.colorScheme].foreground,
    fontFamily: FONT_FAMILIES[isArabic ? 'arabic' : 'latin'].semibold,
    fontSize: 15,
  };
  return (
    <div dir={isArabic ? 'rtl' : 'ltr'} style={style}>
      {props.mode === 'date' ? <MonthCalendar {...props} /> : <TimeStepper {...props} />}
    </div>
  );
}
