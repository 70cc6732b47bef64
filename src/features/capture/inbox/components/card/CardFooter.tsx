import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton, type Action, type SheetAction } from '@/components';
import { useAiParsingAction } from '@/features/capture/aiParsing/hooks/useAiParsingAction';
import { useComparePricesAction, useNearbyAtmsAction } from '@/features/places';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CardSectionProps } from './cardProps';

function useManualEntryLink({ capture }: CardSectionProps): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (capture.parsed) return undefined;
  return {
    label: t('inbox.card.enterManually'),
    icon: Pencil,
    onPress: () => navigation.navigate('CaptureEdit', { captureId: capture.id }),
  };
}

/** The links under a card. Each hook in `links` returns undefined for a capture that it does not apply to. */
export function CardFooter(props: CardSectionProps): ReactNode {
  const links: SheetAction[] = [
    useManualEntryLink(props),
    useAiParsingAction(props.capture),
    useNearbyAtmsAction(props.capture.parsed),
    useComparePricesAction(props.review.categoryId),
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
