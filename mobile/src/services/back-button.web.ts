/** A browser keeps its Back to itself. */
export function takeOverBackButton(_onBack: () => void): () => void {
  return () => undefined;
}
