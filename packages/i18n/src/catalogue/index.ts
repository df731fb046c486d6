import { system } from './system';
import { common } from './common';
import { failures } from './failures';
import { account } from './account';
import { agenda } from './agenda';
import { sync } from './sync';
import { approvals } from './approvals';
import { review } from './review';
import { team } from './team';
import { media } from './media';
import { preview } from './preview';
import { trade } from './trade';
import { pdf } from './pdf';
import { pdfLogbook } from './pdf-logbook';
import { pdfReport } from './pdf-report';
import { visit } from './visit';
import { checklist } from './checklist';
import { vocabulary } from './vocabulary';
import { whatsapp } from './whatsapp';

/** Every text of the product. The Arabic, Bengali and Malayalam are model-written. */
export const catalogue = {
  ...system,
  ...vocabulary,
  ...team,
  ...review,
  ...approvals,
  ...sync,
  ...agenda,
  ...account,
  ...failures,
  ...pdf,
  ...pdfReport,
  ...pdfLogbook,
  ...common,
  ...checklist,
  ...visit,
  ...trade,
  ...preview,
  ...media,
  ...whatsapp,
};
