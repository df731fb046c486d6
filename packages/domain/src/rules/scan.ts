import type { Scan } from '../model/evidence';
import { onTime, type TaskFileData } from '../model/task-file';

/** Label printers and scanners add line breaks around a code. */
export const codeOf = (rawCode: string): string => rawCode.trim();

/** A phone knows only this client's elevators. The gateway also passes the codes that any other elevator has. */
export function judgeScan(
  file: TaskFileData,
  rawCode: string,
  codesInUse?: ReadonlySet<string>,
): Pick<Scan, 'result' | 'elevatorId'> {
  const code = codeOf(rawCode);
  const bearers = [
    ...file.elevators.filter((elevator) => elevator.qrCode === code),
    ...file.elevators.filter((elevator) => elevator.formerQrCodes.includes(code)),
  ];
  const match = bearers.find((elevator) => file.elevatorIds.includes(elevator.id));
  if (match) return { result: 'match', elevatorId: match.id };
  if (bearers[0]) return { result: 'mismatch', elevatorId: bearers[0].id };
  return { result: codesInUse?.has(code) ? 'mismatch' : 'unknown', elevatorId: null };
}

/** The scan that verified an elevator, if one has. */
export const verifyingScan = (file: TaskFileData, elevatorId: string): Scan | undefined =>
  onTime(file.scans).find((scan) => scan.result === 'match' && scan.elevatorId === elevatorId);
