import {
  archivePageSchema,
  deliveriesReplySchema,
  devicesReplySchema,
  taskReplySchema,
  type Employee,
} from '@emt/domain';
import { strFromU8 } from 'fflate';
import type { Online, Printable } from '../api';
import { fail, mapResult } from '../result';
import { actorFor } from '../tasks/views';
import { command, readJson, route, transferTimeoutMs, type Send } from './request';

function pdfPath(printable: Printable): string {
  switch (printable.kind) {
    case 'report':
      return route`/tasks/${printable.taskId}/report.pdf`;
    case 'logbook':
      return route`/elevators/${printable.elevatorId}/logbook.pdf`;
    case 'elevator_label':
      return route`/elevators/${printable.elevatorId}/labels.pdf`;
    case 'client_labels':
      return route`/clients/${printable.clientId}/labels.pdf`;
  }
}

async function readPdf(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (strFromU8(bytes.subarray(0, 5)) !== '%PDF-') throw new Error('The reply is not a PDF.');
  return bytes;
}

export function createOnline(send: Send, signedIn: () => Employee | undefined): Online {
  return {
    changePassword: (currentPassword, newPassword) =>
      send(command('/me/password', { currentPassword, newPassword })),

    async devices() {
      const reply = await send({ path: '/devices', read: readJson(devicesReplySchema) });
      return mapResult(reply, ({ devices }) => devices);
    },
    blockDevice: (id) => send(command(route`/devices/${id}/block`)),
    unbindDevice: (id) => send(command(route`/devices/${id}/unbind`)),

    searchArchive(query, after) {
      const search = new URLSearchParams({ q: query, ...(after !== undefined && { after }) });
      return send({ path: `/tasks?${search.toString()}`, read: readJson(archivePageSchema) });
    },

    async readTask(taskId) {
      const employee = signedIn();
      if (!employee) return fail('session_expired');
      const reply = await send({ path: route`/tasks/${taskId}`, read: readJson(taskReplySchema) });
      return mapResult(reply, ({ task, templates }) => ({
        file: { ...task, templates },
        actor: actorFor(employee, task),
        sync: 'sent',
      }));
    },

    async deliveries(taskId) {
      const path = route`/tasks/${taskId}/deliveries`;
      const reply = await send({ path, read: readJson(deliveriesReplySchema) });
      return mapResult(reply, ({ deliveries }) => deliveries);
    },
    resendDelivery: (id) => send(command(route`/deliveries/${id}/resend`)),

    pdf: (printable, language) =>
      send({ path: `${pdfPath(printable)}?lang=${language}`, read: readPdf, timeoutMs: transferTimeoutMs }),
  };
}
