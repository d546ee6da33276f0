import { CodedError } from '@domain/errorCodes';
import { showToast } from '@/components/showToast';
import { i18n } from '@/i18n';

export function errorText(error: unknown): string {
  return error instanceof CodedError ? i18n.t(`errors.${error.code}`) : i18n.t('common.errorText');
}

/** Awaits a write and shows its failure. Resolves to whether it was stored. */
export async function saved(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showToast({ tone: 'error', text: errorText(error) });
    return false;
  }
}
