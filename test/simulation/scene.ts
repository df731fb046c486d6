import type { TestPhone } from '../engine/phone';
import type { Timeline } from '../engine/timeline';
import type { TestGateway } from '../support/gateway';
import type { Ledger } from './ledger';
import type { Office } from './office';
import type { Random } from './random';

export interface FieldPhone extends TestPhone {
  /** Those who take turns on it. */
  users: string[];
  /** Its user is waiting for an answer from the app. */
  busy: boolean;
  offlineUntilMs: number;
  bodyLimitBytes: number;
  /** Uses of its ports that are left before it is killed. */
  stepsToLive: number;
}

/** Everything in one run. */
export interface Scene {
  gateway: TestGateway;
  timeline: Timeline;
  random: Random;
  office: Office;
  ledger: Ledger;
  phones: FieldPhone[];
  /** Whether faults have stopped. */
  calm: boolean;
  trace: (line: string) => void;
}

export function userOf({ client }: TestPhone) {
  const session = client.session.get();
  return session.state === 'signed_out' ? null : session.employee.id;
}

/** The person does nothing else until the app has answered, or was opened again. */
export function waitFor(phone: FieldPhone, answer: Promise<unknown>) {
  phone.busy = true;
  void answer.then(() => (phone.busy = false));
}

export function doubtCopiesOf({ ledger }: Scene, people: string[]) {
  for (const { mark, by } of ledger.deeds.values()) if (people.includes(by)) ledger.copyMayBeGone.add(mark);
}
