import { getDocumentAsync } from 'expo-document-picker';

import { assertFileSize, type Files } from '../core/system/Files';

export const files: Files = {
  async shareTextFile({ fileName, text }, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async openTextFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    assertFileSize(file.size, maxByteCount);
    return { fileName: file.name, text: await file.text() };
  },
};
