import { useSyncExternalStore, type ReactElement } from 'react';
import type { ServiceCall } from '@domain/work/records';
import { useAccount } from '@/features/sync/useAccount';
import { SignatureImage } from './SignatureImage';

/** From its strokes while the queue still has them, so that it shows offline, and otherwise from the server. */
export function StoredSignature({ call }: { call: ServiceCall }): ReactElement {
  const { queue, api, device } = useAccount();
  const stepId = call.steps.find((step) => step.type === 'validated')?.id;
  const drawing = useSyncExternalStore(
    queue.subscribe,
    () => queue.entries().find((entry) => entry.op.id === stepId)?.signature?.drawing,
  );
  return (
    <SignatureImage
      name={stepId}
      load={() => (drawing ? device.renderSignature(drawing) : api.getBytes(call.signatureUrl ?? ''))}
    />
  );
}
