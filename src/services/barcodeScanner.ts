import type { ComponentType } from 'react';

import type { PermissionControl } from './permission';

export interface BarcodeCameraProps {
  isTorchOn?: boolean;
  /** Receives the digits of an EAN or UPC code, repeatedly while the code is in view. */
  onBarcode: (barcode: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface BarcodeScanner extends PermissionControl {
  /** Fills its parent. Mount it only while the permission is granted and the screen is focused. */
  Camera: ComponentType<BarcodeCameraProps>;
}
