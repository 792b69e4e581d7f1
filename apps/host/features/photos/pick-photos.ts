import * as ImagePicker from 'expo-image-picker';

import type { PickedPhoto } from './downscale-photo';

export type PhotoSource = 'library' | 'camera';

/** Opens the system picker. Resolves with no photos if the host cancels. */
export async function pickPhotos(
  source: PhotoSource,
  selectionLimit: number,
): Promise<PickedPhoto[] | 'denied'> {
  const isCamera = source === 'camera';
  const { granted } = isCamera
    ? await ImagePicker.requestCameraPermissionsAsync()
    : await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';

  const { assets } = isCamera
    ? await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })
    : await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      });
  return assets ?? [];
}
