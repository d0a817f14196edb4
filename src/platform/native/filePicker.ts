import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { FilePicker, PickResult } from '../adapters';

// iOS converts HEIC to JPEG only when it also resizes or compresses.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 3000,
  maxHeight: 3000,
  assetRepresentationMode: 'compatible',
} as const;

export const filePicker: FilePicker = {
  async pickFile(source, mimeTypes) {
    switch (source) {
      case 'camera':
        return takePhoto();
      case 'photos':
        return convertImageResponse(await launchImageLibrary(PHOTO_OPTIONS));
      case 'files':
        return pickDocument(mimeTypes);
    }
  },
};

async function takePhoto(): Promise<PickResult> {
  // Without access, iOS shows a black preview and reports no error. Android's camera app needs no permission.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { outcome: 'denied' };
  }
  return convertImageResponse(await launchCamera(PHOTO_OPTIONS));
}

function convertImageResponse(response: ImagePickerResponse): PickResult {
  if (response.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { outcome: 'denied' };
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`image picker failed with errorCode=${response.errorCode}`);
  }
  return {
    outcome: 'picked',
    file: {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      mime: asset.type === 'image/png' ? 'image/png' : 'image/jpeg',
      sizeBytes: asset.fileSize ?? 0,
    },
  };
}

async function pickDocument(mimeTypes: string[]): Promise<PickResult> {
  try {
    const pickerTypes = new Set(
      mimeTypes.map(mime => (mime === 'application/pdf' ? types.pdf : types.images)),
    );
    const [file] = await pick({ type: [...pickerTypes] });
    // Android returns a content:// URI, which expires and has no reliable length.
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'attachment' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      outcome: 'picked',
      file: {
        uri: copy.localUri,
        name: file.name ?? 'document',
        mime: file.type ?? 'application/octet-stream',
        sizeBytes: file.size ?? 0,
      },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return { outcome: 'cancelled' };
    }
    throw error;
  }
}
