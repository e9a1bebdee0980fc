import type { PdfContent } from '@shooting/domain/pdf/pdf.types';
import { shareFile } from '@/platform/sharing';

/** Makes the document on the device and shares it. The name has no extension. */
export async function sharePdf(
  name: string,
  content: PdfContent
): Promise<void> {
  const { renderPdf } = await import('@shooting/files/pdf/pdf-library');

  await shareFile({
    name: `${name}.pdf`,
    mimeType: 'application/pdf',
    content: await renderPdf(content)
  });
}
