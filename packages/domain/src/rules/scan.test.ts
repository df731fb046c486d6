import { expect, test } from 'vitest';
import { newTask } from '../../test/task';
import { judgeScan } from './scan';

test.each([
  ['QR-A', 'match', 'A'],
  ['QR-A\r\n', 'match', 'A'],
  ['OLD-A', 'match', 'A'],
  ['QR-B', 'mismatch', 'B'],
  ['OTHER-CLIENT', 'mismatch', null],
  ['qr-a', 'unknown', null],
  ['', 'unknown', null],
])('scanning %j is a %s', (code, result, elevatorId) => {
  const { file } = newTask();
  file.elevators[0].formerQrCodes = ['OLD-A'];
  expect(judgeScan(file, code, new Set(['OTHER-CLIENT']))).toEqual({ result, elevatorId });
});
