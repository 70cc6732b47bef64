import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fragment, type ReactNode } from 'react';

import { IconCircle, ItemRow, RowGroup, Screen, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { PolicyLinks } from '../auth/components/PolicyLinks';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { SummaryCard } from '../components/SummaryCard';

/** `docs/privacy.md` states the same facts. */
const SECTIONS = [
  {
    name: 'device',
    tint: 'green',
    topics: [
      { name: 'statements', icon: FileText },
      { name: 'analytics', icon: ChartNoAxesColumn },
      { name: 'errors', icon: Stethoscope },
    ],
  },
  {
    name: 'account',
    tint: 'blue',
    topics: [
      { name: 'records', icon: Wallet },
      { name: 'texts', icon: MessageSquareText },
      { name: 'receipts', icon: Image },
    ],
  },
  {
    name: 'request',
    tint: 'purple',
    topics: [
      { name: 'sharing', icon: Users },
      { name: 'ai', icon: Sparkles },
      { name: 'location', icon: MapPin },
      { name: 'priceReports', icon: Tag },
      { name: 'scanner', icon: ScanBarcode },
      { name: 'voice', icon: Mic },
      { name: 'purchase', icon: Crown },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.privacy.title')} hasOfflineBanner={false}>
      <SummaryCard
        illustration={<IconCircle icon={ShieldCheck} tint="green" size="large" />}
        title={t('account.privacy.headline')}
        message={t('account.privacy.summary')}
      />
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`account.privacy.sections.${section.name}`)} />
          <RowGroup>
            {section.topics.map(({ name, icon }) => (
              <ItemRow
                key={name}
                icon={icon}
                tint={section.tint}
                title={t(`account.privacy.topics.${name}.title`)}
                subtitle={t(`account.privacy.topics.${name}.message`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <RowGroup>
        <DeleteAccountRow />
      </RowGroup>
      <PolicyLinks />
    </Screen>
  );
}
