import type { BarcodeCameraProps, BarcodeScanner } from '@/services/barcodeScanner';
import { createFakeComponent } from './fakeComponent';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeBarcodeScanner extends BarcodeScanner, FakePermission {
  scanBarcode: (barcode: string) => void;
  failCamera: () => void;
}

export function createFakeBarcodeScanner(): FakeBarcodeScanner {
  const { Component, getMountedProps } = createFakeComponent<BarcodeCameraProps>('barcodeScanner.Camera');
  return {
    ...createFakePermission(),
    Camera: Component,
    scanBarcode: (barcode) => getMountedProps().onBarcode(barcode),
    failCamera: () => getMountedProps().onError(),
  };
}
