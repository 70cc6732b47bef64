import type { ColorRole } from '@/theme';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-tonal', color: 'foreground' },
  outline: { className: 'border border-outline bg-card', color: 'foreground' },
  inverse: { className: 'bg-inverse', color: 'onInverse' },
  danger: { className: 'bg-dangerSoft', color: 'danger' },
  plain: { className: '', color: 'link' },
} satisfies Record<string, { className: string; color: ColorRole }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
