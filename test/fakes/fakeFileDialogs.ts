import type { FilePicker, FileSharer, MediaStore, PickedFile } from '@/services/files';

interface TestFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeFilePicker implements FilePicker {
  private file: TestFile | null = null;

  constructor(private readonly mediaStore: MediaStore) {}

  /** Sets the file that the user picks. Until then the user cancels. */
  setFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.file = { name, bytes };
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.file) return null;
    const { name, bytes } = this.file;
    await this.mediaStore.put(name, bytes);
    return { name, mediaName: name, byteCount: bytes.length };
  }
}

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: (TestFile & { mimeType: string })[] = [];

  constructor(private readonly mediaStore: MediaStore) {}

  async shareFile(name: string, mimeType: string): Promise<void> {
    const bytes = await this.mediaStore.get(name);
    if (!bytes) throw new Error(`The media store has no file named ${name}`);
    this.sharedFiles.push({ name, bytes, mimeType });
  }
}
