import { createTeam } from '../support/company';
import type { TestGateway } from '../support/gateway';

/** Everyone who might ask about a task, in the order of the table's columns. */
export async function createCast(gateway: TestGateway) {
  const [team, otherTeam] = [await createTeam(gateway), await createTeam(gateway)];
  const hire = (name: string, like: typeof team.technician) => ({
    ...like,
    id: `${name}-${like.id}`,
    employeeCode: `${name}${like.employeeCode}`,
  });
  const [former, blocked, leaver] = [
    hire('F', team.technician),
    hire('B', team.technician),
    hire('L', team.technician),
  ];
  await gateway.erp.save('employees', [former, blocked, leaver]);
  const signIn = ({ employeeCode }: { employeeCode: string }) => gateway.signIn(employeeCode);
  const assignee = await signIn(team.technician);

  const callers = {
    nobody: gateway.nobody,
    assignee,
    former: await signIn(former),
    colleague: await signIn(team.colleague),
    supervisor: await signIn(team.supervisor),
    otherSupervisor: await signIn(otherTeam.supervisor),
    blocked: await signIn(blocked),
    deactivated: await signIn(leaver),
    wrongInstall: gateway.as({ ...assignee.headers, 'x-install-id': 'another-install' }),
    erp: gateway.erp,
  };

  const deviceOf = async (employeeId: string): Promise<string> =>
    (await gateway.erp.get('/erp/devices')).body.devices.find(
      (device: { employeeId: string }) => device.employeeId === employeeId,
    ).id;
  await callers.supervisor.post(`/devices/${await deviceOf(blocked.id)}/block`);

  /** The blocked and the deactivated employee have held it too, so only their own state keeps them out. */
  async function addTask() {
    const task = await team.addTask({ visitType: 'emergency', assigneeId: former.id });
    await gateway.erp.save('tasks', { ...task, assigneeId: team.technician.id });
    await gateway.query(
      `update tasks set former_assignee_ids = former_assignee_ids || '{${blocked.id},${leaver.id}}' where id = '${task.id}'`,
    );
    return task;
  }
  await gateway.erp.save('employees', { ...leaver, active: false });

  /** A member of the team for others to block, unbind and reset. */
  const bystander = hire('Y', team.technician);
  await gateway.erp.save('employees', bystander);
  await signIn(bystander);

  return { team, callers, addTask, bystander: { ...bystander, deviceId: await deviceOf(bystander.id) } };
}
