export function ResumeCall(): null {
  return null;
}
