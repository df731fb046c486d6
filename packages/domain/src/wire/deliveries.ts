import * as z from 'zod';
import { timestamp } from '../model/records';

/** One WhatsApp message to one recipient. */
export const deliverySchema = z.object({
  id: z.string(),
  kind: z.enum(['status', 'report', 'emergency', 'escalation', 'unsafe']),
  statusChangeId: z.string().nullable(),
  audience: z.enum(['management', 'client', 'assignee', 'supervisor']),
  recipient: z.string().describe('E.164'),
  state: z.enum(['pending', 'sent', 'delivered', 'read', 'failed']),
  failure: z
    .object({
      cause: z.enum(['unreachable', 'rejected', 'setup', 'meta_down', 'expired', 'render_failed']),
      metaCode: z.int().nullable(),
    })
    .nullable(),
  updatedAt: timestamp,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveriesReplySchema = z.object({ deliveries: z.array(deliverySchema) });
