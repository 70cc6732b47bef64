import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createErrorReporter } from '@/diagnostics';
import type { PhotoResult, Photos } from '../photos';
import { createPermissionControl } from './permissionControl';

const PHOTO_DIRECTORY_NAME = 'pickedPhotos';
/** Limits the area rather than the longer side, so that a long receipt stays legible. */
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.6;
/** Print survives a lower quality better than fewer pixels, so the quality drops first. */
const COMPRESSED_JPEG_QUALITY = 0.45;
const COMPRESSION_STEP_SCALE = 0.8;
const MIN_PIXEL_COUNT = 800_000;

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

/** Writes a JPEG to the cache directory. `width` resizes it in proportion. */
async function saveJpeg(uri: string, quality: number, width?: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (width !== undefined) context.resize({ width: Math.round(width) });
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
}

/** Returns the URI of a JPEG that replaces the file of `asset`. */
async function downscalePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const result = await saveJpeg(uri, JPEG_QUALITY, scale < 1 ? width * scale : undefined);
  deleteIfPresent(new File(uri));
  return result.uri;
}

async function compressPhoto(uri: string, limitBytes: number, width?: number): Promise<Uint8Array> {
  const result = await saveJpeg(uri, COMPRESSED_JPEG_QUALITY, width);
  const file = new File(result.uri);
  const bytes = await file.bytes().finally(() => deleteIfPresent(file));
  if (bytes.length < limitBytes) return bytes;
  if (result.width * result.height < MIN_PIXEL_COUNT) throw new Error(`no legible copy fits limitBytes ${limitBytes}`);
  return compressPhoto(uri, limitBytes, result.width * COMPRESSION_STEP_SCALE);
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
  compressPhoto,
  deletePhoto: (photoId) => deleteIfPresent(getPhotoFile(photoId)),
  deleteAllPhotos: () => deleteIfPresent(new Directory(Paths.document, PHOTO_DIRECTORY_NAME)),
};
