import { useIsFocused } from '@react-navigation/native';
import { parseBarcode } from '@safi/core/places';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, ErrorState, IconButton, PermissionDeniedState, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { useCameraPermission } from '../hooks/useCameraPermission';

const FRAME_CORNERS =
  'M2 32V18Q2 2 18 2H32 M188 2H202Q218 2 218 18V32 M218 100V114Q218 130 202 130H188 M32 130H18Q2 130 2 114V100';
const SCAN_LINE = 'M24 66H196';

function ScanGuide(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="items-center gap-4 px-4">
      <Svg width={220} height={132} fill="none" strokeWidth={3.5} strokeLinecap="round">
        <Path d={FRAME_CORNERS} stroke={colors.onPrimary} />
        <Path d={SCAN_LINE} stroke={colors.primary} />
      </Svg>
      <View className="rounded-full bg-scrim px-3 py-1">
        <Text variant="label" color="onPrimary" align="center">
          {t('prices.scan.hint')}
        </Text>
      </View>
    </View>
  );
}

/** `onBarcode` receives a canonical barcode, and may be called again until the screen loses focus. */
export function Viewfinder({ onBarcode }: { onBarcode: (barcode: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { Camera } = useServices().barcodeScanner;
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleScan(digits: string): void {
    const result = parseBarcode(digits);
    if (result.isValid) onBarcode(result.barcode);
  }

  if (isGranted === false) {
    return (
      <Card>
        <PermissionDeniedState
          icon={CameraOff}
          scene="card"
          title={t('prices.scan.deniedTitle')}
          message={t('prices.scan.deniedMessage')}
        />
      </Card>
    );
  }
  if (hasFailed) {
    return (
      <Card>
        <ErrorState
          title={t('prices.scan.failedTitle')}
          message={t('prices.scan.failedMessage')}
          onRetry={() => setHasFailed(false)}
        />
      </Card>
    );
  }
  return (
    <View className="h-80 justify-center overflow-hidden rounded-hero border border-border bg-scrim pt-8">
      {isGranted && isFocused && (
        <Camera isTorchOn={isTorchOn} onBarcode={handleScan} onError={() => setHasFailed(true)} />
      )}
      <ScanGuide />
      <View className="absolute end-3 top-3">
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'primary' : 'tonal'}
          accessibilityLabel={t(isTorchOn ? 'prices.scan.torchOff' : 'prices.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
