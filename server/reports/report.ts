import type { Language } from '@domain/fields';
import type { ServiceCall } from '@domain/work/records';

/** What a proof of service is made from. */
export interface Report {
  call: ServiceCall;
  employeeName: string;
  signaturePng?: Buffer;
  language: Language;
  timeZone: string;
}
