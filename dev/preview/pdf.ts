import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

import type { Printing, Sharing } from '../../src/platform/adapters';

import { showSystemDialog } from './systemDialog';

/** Draws each page on a canvas whose fallback content is the page's text. */
export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument({ url: uri, isEvalSupported: false }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      dir: 'ltr',
    });
    canvas.style.cssText = 'display: block; width: 100%';
    canvas.textContent = (await page.getTextContent()).items
      .map(item => ('str' in item ? item.str : ''))
      .join('');
    await page.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport })
      .promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export const printing: Printing = {
  async printPdf(uri) {
    const link = Object.assign(document.createElement('a'), {
      href: uri,
      target: '_blank',
      textContent: 'Open the PDF to print it',
    });
    await showSystemDialog('Print dialog', ...(await renderPdfPages(uri)), link).closed;
  },
};

export const sharing: Sharing = {
  async sharePdf(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  shareText: (_subject, text) => showSystemDialog('Share sheet', text).closed,
};
