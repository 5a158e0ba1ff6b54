import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { assertFileSize, type Files } from '../core/system/Files';

export const files: Files = {
  async shareTextFile({ fileName, text }, mimeType) {
    // react-native-share's Android file provider exposes the cache directory.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },

  async openTextFile(maxByteCount) {
    // No type filter: Android providers report JSON files under several MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    try {
      assertFileSize(cachedCopy.size, maxByteCount);
      return { fileName: asset.name, text: new TextDecoder().decode(await cachedCopy.bytes()) };
    } finally {
      cachedCopy.delete();
    }
  },
};
