import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { opPayloads } from '@domain/ops';
import { describeApi } from './openApi';

const FILE = 'docs/openapi.json';

test(`${FILE} is current (npm run openapi rewrites it)`, async () => {
  const json = JSON.stringify(await describeApi());
  for (const kind of Object.keys(opPayloads)) expect(json).toContain(`"title":"${kind}"`);
  await expect(await format(json, { ...(await resolveConfig(FILE)), filepath: FILE })).toMatchFileSnapshot(
    `../../${FILE}`,
  );
});
