import * as ImagePicker from 'expo-image-picker';

import type { Photos } from '../photos';
import { createPermissionControl } from './permissionControl';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.5,
  // Converts HEIC to JPEG on iOS, so that a backup restored on Android can display the photo.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const cameraPermission = createPermissionControl(
  ImagePicker.getCameraPermissionsAsync,
  ImagePicker.requestCameraPermissionsAsync,
);

export const devicePhotos: Photos = {
  ...cameraPermission,
  pickPhoto: async (source) => {
    if (source === 'camera' && !(await cameraPermission.requestPermission())) return { status: 'denied' };
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker(PICKER_OPTIONS);
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', uri: asset.uri, mimeType: asset.mimeType ?? 'image/jpeg' };
  },
};
