/** Safari reads the address only once the person has confirmed the download. */
const confirmWithinMs = 60_000;

export function downloadPdf(bytes: Uint8Array<ArrayBuffer>, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), confirmWithinMs);
  return Promise.resolve();
}
