/** A queued op in plain words. */
export interface ChangeDescription {
  title: string;
  /** What the user typed, so that a rejected change can still be read. */
  text?: string;
  /** A way to put a refused change right, such as reopening its form. */
  remedy?: { label: string; onPress(): void };
}
