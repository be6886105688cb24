/** Returns one function that calls each of `stopFunctions`, such as those that unsubscribe. */
export function combineStopFunctions(stopFunctions: readonly (() => void)[]): () => void {
  return () => stopFunctions.forEach((stop) => stop());
}
