import { erpId, uuid } from '@emt/domain';
import * as z from 'zod';

export const erpIdParams = z.object({ id: erpId });

const nobody = '00000000-0000-0000-0000-000000000000';

/** An id that is no UUID names nothing, so it is answered as any other unknown id is. */
export const uuidParams = z.object({ id: uuid.catch(nobody) });
