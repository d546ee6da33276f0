export function joinLines(...lines: (string | false | undefined)[]): string | undefined {
  return lines.filter(Boolean).join('\n') || undefined;
}
