import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createErrorReporter } from '@/diagnostics';
import type { PhotoResult, Photos } from '../photos';
import { createPermissionControl } from './permissionControl';

const PHOTO_DIRECTORY_NAME = 'pickedPhotos';
/** Limits the area rather than the longer side, so that a long receipt stays legible. */
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.6;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Converts HEIC to JPEG on iOS, so that a backup restored on Android can display the photo.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const cameraPermission = createPermissionControl(
  ImagePicker.getCameraPermissionsAsync,
  ImagePicker.requestCameraPermissionsAsync,
);

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoId);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the URI of a JPEG that replaces the file of `asset`. */
async function downscalePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  deleteIfPresent(new File(uri));
  return result.uri;
}

async function storePhoto(asset: ImagePicker.ImagePickerAsset): Promise<PhotoResult> {
  // On a full disk the downscaled copy cannot be written. The original is kept instead: moving it needs no space.
  const file = new File(await downscalePhoto(asset).catch(createErrorReporter('downscalePhoto', asset.uri)));
  const { name: photoId, size: sizeBytes } = file;
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await file.move(getPhotoFile(photoId), { overwrite: true });
  return { status: 'picked', photoId, sizeBytes };
}

export const devicePhotos: Photos = {
  ...cameraPermission,
  pickPhoto: async (source) => {
    if (source === 'camera' && !(await cameraPermission.requestPermission())) return { status: 'denied' };
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker(PICKER_OPTIONS);
    return assets?.[0] ? storePhoto(assets[0]) : { status: 'cancelled' };
  },
  readPhoto: async (photoId) => {
    const file = getPhotoFile(photoId);
    return file.exists ? file.bytes() : undefined;
  },
  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,
  deletePhoto: (photoId) => deleteIfPresent(getPhotoFile(photoId)),
  deleteAllPhotos: () => deleteIfPresent(new Directory(Paths.document, PHOTO_DIRECTORY_NAME)),
};
