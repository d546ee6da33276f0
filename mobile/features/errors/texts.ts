import * as accounts from './accounts';
import * as general from './general';
import * as messaging from './messaging';
import * as schedule from './schedule';
import * as work from './work';

export const en = { ...general.en, ...work.en, ...accounts.en, ...schedule.en, ...messaging.en };
export const fr = { ...general.fr, ...work.fr, ...accounts.fr, ...schedule.fr, ...messaging.fr };
