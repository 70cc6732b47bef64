import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton, type SheetAction } from '@/components';
import { useAiParsingAction } from '@/features/capture/aiParsing/hooks/useAiParsingAction';
import { useComparePricesAction, useNearbyAtmsAction } from '@/features/places';
import { useCaptureSharingAction } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCategoryAction } from '../../hooks/useCategoryAction';
import type { CardSectionProps } from './cardProps';

interface CardFooterProps extends CardSectionProps {
  /** Adds Edit and Discard, for a card that has no buttons for them. */
  onDiscard?: () => Promise<void>;
}

/** The links under a card. Each hook in `links` returns undefined for a capture that it does not apply to. */
export function CardFooter({ capture, review, onDiscard }: CardFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categoryAction = useCategoryAction(capture.id, review);
  const openEditor = (): void => navigation.navigate('CaptureEdit', { captureId: capture.id });
  const links: SheetAction[] = [
    onDiscard && capture.parsed && { label: t('common.actions.edit'), icon: Pencil, onPress: openEditor },
    onDiscard && { label: t('common.actions.discard'), icon: X, onPress: onDiscard },
    review.isConfident ? categoryAction : undefined,
    useCaptureSharingAction(capture.id, review.transaction),
    useAiParsingAction(capture),
    useNearbyAtmsAction(capture.parsed),
    useComparePricesAction(review.categoryId),
  ].filter((link) => link !== undefined);
  if (links.length === 0) return null;
  return (
    <View className="-mb-3 flex-row flex-wrap gap-x-6 border-t border-border">
      {links.map(({ sheet, ...link }) => (
        <Fragment key={link.label}>
          <LinkButton {...link} />
          {sheet}
        </Fragment>
      ))}
    </View>
  );
}
