import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyMessage, Illustration, LoadingState, PermissionDeniedState, ProLockedState, Screen } from '@/components';
import { ignorePress, useSampleText } from '../useSampleText';

const SCENES = ['card', 'message', 'progress', 'calendar'] as const;

export function StatesPage(): ReactNode {
  const selectText = useSampleText();
  return (
    <Screen title={selectText('States', 'الحالات')}>
      <EmptyMessage
        icon={Check}
        tint="green"
        title={selectText('All caught up', 'لا شيء للمراجعة')}
        message={selectText('New bank texts wait here for you.', 'تنتظرك الرسائل البنكية الجديدة هنا.')}
        action={{ label: selectText('Paste a bank text', 'لصق رسالة بنكية'), onPress: ignorePress }}
      />
      <View className="flex-row flex-wrap justify-center gap-3">
        {SCENES.map((scene) => (
          <Illustration key={scene} icon={Target} scene={scene} />
        ))}
      </View>
      <LoadingState rowCount={2} />
      <ProLockedState
        title={selectText('See your trends', 'تابع اتجاهات إنفاقك')}
        message={selectText('Compare each month with the last six.', 'قارن كل شهر بالأشهر الستة السابقة.')}
        onSeePro={ignorePress}
      />
      <PermissionDeniedState
        icon={Camera}
        title={selectText('The camera is off', 'الكاميرا غير مفعّلة')}
        message={selectText('Allow it to scan a barcode.', 'اسمح بها لمسح الباركود.')}
      />
    </Screen>
  );
}
