import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import type { AppleButtonProps } from '@/services/socialSignIn';

const LABELS = { en: 'Continue with Apple', ar: 'المتابعة باستخدام Apple' };

/** Replaces the system button, which also draws Apple's logo. */
export function BrowserAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { language } = useTranslation();
  return <Button variant="inverse" label={LABELS[language]} onPress={onPress} />;
}
