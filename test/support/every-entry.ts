import type { entriesFor } from './entries';

/** One entry of each kind that the outbox takes, in an order in which an emergency's assignee could send them. */
export function everyEntry(make: ReturnType<typeof entriesFor>, elevatorId: string) {
  const arrival = make.checkIn();
  const finding = make.record('finding', {
    elevatorId,
    component: 'brake',
    severity: 'repair',
    note: 'Worn',
    partNeeded: 'Shoe',
  });
  const removable = [
    make.media('before', 1000, { durationS: null, lat: 24, lng: 46, elevatorId }),
    finding,
    make.record('repair', { findingId: finding.entityId }),
    make.record('part', { name: 'Shoe', number: 'BS-1', quantity: 2, elevatorId }),
    make.record('signature', { name: 'Fahd', strokes: [[10, 10, 90, 40]] }),
  ];
  return [
    arrival,
    make.start(),
    make.scan(`QR-${elevatorId}`),
    make.answer(elevatorId, 'lining', 3),
    make.record('workNote', { text: 'Adjusted' }),
    make.record('serviceState', { elevatorId, outOfService: true }),
    make.record('hold', { reason: 'part_needed', note: 'Shoe' }),
    make.record('milestone', { kind: 'released' }),
    ...removable,
    make.remove('answer', '', { elevatorId, itemKey: 'lining' }),
    ...removable.map(({ entity, entityId }) => make.remove(entity, entityId)),
    make.checkOut(arrival),
  ];
}
