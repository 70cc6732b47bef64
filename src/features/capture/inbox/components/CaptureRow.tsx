import type { Capture, Draft, ParsedAlert } from '@safi/core/records';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ComponentProps, ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { usePersonalAccountData } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';

const DIRECTION_ICONS = { debit: ArrowUpRight, credit: ArrowDownLeft };

function StatedAmount({ parsed: { amountMinor, currency, direction } }: { parsed: ParsedAlert }): ReactNode {
  const { ledger } = usePersonalAccountData();
  return (
    <AmountText
      amountMinor={amountMinor}
      currency={currency}
      size="medium"
      hasCurrencyLabel={currency !== ledger.currency}
      color={direction === 'credit' ? 'income' : 'foreground'}
      sign={direction === 'credit' ? 'always' : 'never'}
    />
  );
}

/** The first row of a card, from what `capture` itself states. */
export function CaptureRow({
  capture,
  ...rowProps
}: { capture: Draft<Capture> } & Partial<ComponentProps<typeof ItemRow>>): ReactNode {
  const { formatTitle } = useCaptureLabels();
  const { parsed } = capture;
  return (
    <ItemRow
      isFlush
      icon={parsed ? DIRECTION_ICONS[parsed.direction] : MessageSquareText}
      title={formatTitle(capture)}
      trailing={parsed && <StatedAmount parsed={parsed} />}
      {...rowProps}
    />
  );
}
