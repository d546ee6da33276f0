/** PostgreSQL refuses a notification of 8,000 bytes or more. */
const PART_CHARACTERS = 7_900;

/** Parts sent in one transaction arrive together and in order. Their numbers also keep equal parts from merging. */
export function splitIntoParts(value: unknown): string[] {
  const text = Buffer.from(JSON.stringify(value)).toString('base64');
  const count = Math.ceil(text.length / PART_CHARACTERS);
  return Array.from(
    { length: count },
    (_, index) => `${count - index - 1}:${text.slice(index * PART_CHARACTERS, (index + 1) * PART_CHARACTERS)}`,
  );
}

/** Returns what takes each part, and calls `deliver` after a value's last. */
export function joinParts<Value>(deliver: (value: Value) => void): (part: string) => void {
  let text = '';
  return (part) => {
    const [partsLeft, piece] = part.split(':');
    text += piece;
    if (partsLeft !== '0') return;
    const json = Buffer.from(text, 'base64').toString();
    text = '';
    deliver(JSON.parse(json) as Value);
  };
}
