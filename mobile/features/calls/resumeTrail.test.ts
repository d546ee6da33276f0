import { expect, test } from 'vitest';
import { resumeTrail } from './resumeTrail';

test.each([
  ['/call/a/sign-off', 'awaiting_signoff', ['/call/a', '/call/a/review', '/call/a/sign-off']],
  ['/call/a', 'awaiting_signoff', ['/call/a']],
  ['/call/a/review', 'paused', ['/call/a']],
  ['/call/a/sign-off', 'validated', []],
  ['/call/unknown', 'paused', []],
  ['/call/new?assignmentId=b', 'paused', ['/call/new?assignmentId=b']],
  [undefined, 'paused', []],
])('%s with a call that is %s', (place, status, trail) => {
  expect(resumeTrail(place, [{ status: 'active', calls: [{ id: 'a', status }] }])).toEqual(trail);
});
