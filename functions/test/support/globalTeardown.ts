export default async function globalTeardown() {
  await globalThis.backend.stop();
}
