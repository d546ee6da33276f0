export function MessagingRuntime(): null {
  return null;
}
