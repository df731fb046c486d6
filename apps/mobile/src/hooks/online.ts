import type { FailureReason, Printable, Result } from '@emt/client';
import type { Language } from '@emt/domain';
import { showToast } from '../design/toast';
import { useCommand } from './failure';
import { useLanguage } from './language';
import { useClient, usePlatform } from './services';

class ReadFailed extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.reason = reason;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ReadFailed;
  }
}

/** Makes a query function of one of `client.online`'s reads. A failure becomes the query's `error.reason`. */
export async function valueOf<Value>(read: Promise<Result<Value>>): Promise<Value> {
  const result = await read;
  if (!result.ok) throw new ReadFailed(result.reason);
  return result.value;
}

interface PdfOpener {
  /** `name` becomes the file's name. The PDF is in the app's language unless another is given. */
  open: (printable: Printable, name: string, language?: Language) => Promise<boolean>;
  busy: boolean;
}

/** Fetches a PDF from the gateway and hands it to the device, to show, print or share. */
export function usePdf(): PdfOpener {
  const client = useClient();
  const platform = usePlatform();
  const { t, language: ownLanguage } = useLanguage();
  const { run, busy } = useCommand();
  const open: PdfOpener['open'] = (printable, name, language = ownLanguage) =>
    run(async () => {
      const pdf = await client.online.pdf(printable, language);
      if (pdf.ok) {
        // An ERP's ids and labels may hold slashes, and a file name has room for only 255 bytes.
        const fileName = `${name.slice(0, 60).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.pdf`;
        await platform
          .sharePdf(pdf.value, fileName)
          .catch(() =>
            showToast({ tone: 'danger', title: t('common.pdfNotOpened'), detail: t('remedy.freeSpace') }),
          );
      }
      return pdf;
    });
  return { open, busy };
}
