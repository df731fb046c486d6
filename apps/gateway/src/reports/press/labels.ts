import QRCode from 'qrcode';
import type { LabelsJob } from '../job';
import type { LayoutData } from './typesetter';
import type { Wording } from './wording';

/** Puts Lift 2 before Lift 10. */
const labelOrder = new Intl.Collator('en', { numeric: true });

export async function labelsData(
  { clientName, elevators }: LabelsJob,
  { t, frame }: Wording,
): Promise<LayoutData> {
  const labels = elevators
    .toSorted((a, b) => labelOrder.compare(a.label, b.label))
    .map(async ({ label, model, qrCode }) => ({
      label,
      model,
      qrCode,
      // Level Q still reads with a quarter of the code scratched or oily.
      svg: await QRCode.toString(qrCode, {
        type: 'svg',
        errorCorrectionLevel: 'Q',
        color: { light: '#0000' },
      }),
    }));
  return {
    ...frame,
    title: t('pdf.code'),
    client: clientName,
    hint: t('pdf.scanFirst'),
    labels: await Promise.all(labels),
  };
}
