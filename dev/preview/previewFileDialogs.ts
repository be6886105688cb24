import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, FileSharer, MediaStore } from '@/services/files';

export function createPreviewFilePicker(mediaStore: MediaStore): FilePicker {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      await mediaStore.put(file.name, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, mediaName: file.name, byteCount: file.size };
    },
  };
}

/** Downloads the file in place of the share sheet. */
export function createPreviewFileSharer(mediaStore: MediaStore): FileSharer {
  return {
    async shareFile(mediaName, mimeType) {
      const bytes = await mediaStore.get(mediaName);
      if (!bytes) throw new Error(`The media store has no file named ${mediaName}`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      link.download = mediaName;
      link.click();
    },
  };
}
