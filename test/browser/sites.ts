import type { Team } from '../support/company';
import type { TestGateway } from '../support/gateway';

/** Pushes a task at a site of its own, so that a test can find it by the site's name. */
export async function addTaskAt(
  { erp }: TestGateway,
  team: Team,
  site: { name: string; lat?: number; lng?: number },
  task: Record<string, unknown> = {},
) {
  const id = crypto.randomUUID();
  await erp.save('clients', { ...team.client, id, ...site });
  await erp.save('elevators', { ...team.liftA, id, clientId: id, qrCode: `QR-${id}` });
  return team.addTask({ clientId: id, elevatorIds: [id], ...task });
}
