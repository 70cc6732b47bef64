import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { reportError } from '@/diagnostics';
import type { BarcodeCameraProps, BarcodeScanner } from '../barcodeScanner';
import { createPermissionControl } from './permissionControl';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function BarcodeCamera({ isTorchOn, onBarcode, onError }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={(error) => {
        reportError('mountCamera', error);
        onError();
      }}
    />
  );
}

export const deviceBarcodeScanner: BarcodeScanner = {
  ...createPermissionControl(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Camera: BarcodeCamera,
};
