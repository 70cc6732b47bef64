import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services/datePicker';
import { MonthCalendar } from './MonthCalendar';
import { TimeStepper } from './TimeStepper';

/** The preview's counterpart of the inline iOS picker. */
export function InlinePicker(props: DatePickerProps): ReactElement {
  const isArabic = props.language === 'ar';
  const style: CSSProperties = {
    width: '100%',
    maxWidth: 340,
    margin: '0 auto',
    color: props.colorScheme === 'dark' ? '#F2EFE8' : '#26231D',
    fontFamily: isArabic ? 'IBMPlexSansArabic_600SemiBold' : 'Manrope_600SemiBold',
    fontSize: 15,
  };
  return (
    <div dir={isArabic ? 'rtl' : 'ltr'} style={style}>
      {props.mode === 'date' ? <MonthCalendar {...props} /> : <TimeStepper {...props} />}
    </div>
  );
}
