import type { Locator } from '@playwright/test';

/** Presses `button` and answers the file picker that it opens. */
export async function pickFile(button: Locator, name: string, content: string): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
