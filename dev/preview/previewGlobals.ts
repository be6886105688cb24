// What the browser preview and the browser tests share.
import type { PreviewServices } from './createPreviewServices';

export const CLOCK_OFFSET_KEY = 'dev:clockOffsetMs';

declare global {
  interface Window {
    /** The stand-ins, for browser tests and the console. */
    duemap: PreviewServices;
    /** Supplied by a browser test that runs without the emulators: a fake server's fields. */
    fakeServerState?: object;
    /** Supplied by a browser test. Resolves once to a SQLite file in Base64, and then to `null`. */
    takeSeedDatabase?: () => Promise<string | null>;
  }
}
