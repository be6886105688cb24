import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FilePicker, FileSharer, MediaStore } from '@/services/files';

const PICKED_FILE_NAME = 'picked-file';

function getMediaDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'media');
  directory.create({ idempotent: true });
  return directory;
}

function getMediaFile(name: string): File {
  return new File(getMediaDirectory(), name);
}

export const deviceMediaStore: MediaStore = {
  put: async (name, bytes) => getMediaFile(name).write(bytes),
  async get(name) {
    const file = getMediaFile(name);
    return file.exists ? file.bytes() : null;
  },
  async remove(name) {
    const file = getMediaFile(name);
    if (file.exists) file.delete();
  },
  clear: async () => getMediaDirectory().delete(),
};

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Banks label statements with arbitrary MIME types, so the parser decides what a file is.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await deviceMediaStore.remove(PICKED_FILE_NAME);
    const file = getMediaFile(PICKED_FILE_NAME);
    await new File(asset.uri).move(file);
    return { name: asset.name, mediaName: PICKED_FILE_NAME, byteCount: file.size };
  },
};

export const deviceFileSharer: FileSharer = {
  shareFile: (mediaName, mimeType) => shareAsync(getMediaFile(mediaName).uri, { mimeType }),
};
