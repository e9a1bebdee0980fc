// The one way to the PDF library, by `import()`. The web bundler would put what two lazy modules share into the first download.
export { renderPdf } from '@shooting/domain/pdf/render-pdf';
export { openPdf } from './open-pdf';
