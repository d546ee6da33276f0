import type { Language } from '@domain/fields';
import * as accounts from '@/features/accounts/texts';
import * as auth from '@/features/auth/texts';
import * as calls from '@/features/calls/texts';
import * as changes from '@/features/changes/texts';
import * as crash from '@/features/crash/texts';
import * as errors from '@/features/errors/texts';
import * as history from '@/features/history/texts';
import * as messaging from '@/features/messaging/texts';
import * as profile from '@/features/profile/texts';
import * as report from '@/features/report/texts';
import * as schedule from '@/features/schedule/texts';
import * as shell from '@/features/shell/texts';
import * as sync from '@/features/sync/texts';
import * as team from '@/features/team/texts';
import * as today from '@/features/today/texts';
import * as common from './common';

const areas = {
  common,
  accounts,
  auth,
  calls,
  crash,
  changes,
  report,
  errors,
  history,
  messaging,
  profile,
  schedule,
  shell,
  sync,
  team,
  today,
};

export type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

/** Each area keeps its own texts, mounted here under its name: `t('calls.start')`. */
export function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(areas).map(([name, texts]) => [name, texts[language]]));
}
