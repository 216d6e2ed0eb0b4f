import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { FilePicker } from '@/lib/platform/file-picker';

/** Both system pickers copy the chosen files to the cache directory and need no permission. */
export function createDeviceFilePicker(): FilePicker {
  return {
    async pickImages() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // With these two values, the picker copies each file without decoding it.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map(({ uri, fileName }) => ({
        uri,
        name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      }));
    },

    async pickPdf() {
      const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
      return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
    },
  };
}
