import { markup, type Markup } from '../../../lib/markup';
import { REPORT_STYLESHEET } from '../../../theme/report';
import type { Report, ReportFigure, ReportRow, ReportSection } from './types';

/** A section with more text may continue on the next page, so that it leaves no empty one. */
const MAX_UNBROKEN_TEXT_LENGTH = 800;

function renderRows(rows: ReportRow[]): Markup {
  const tableRows = rows.map(
    ({ label, value, style }) =>
      markup`<tr><th>${label}</th><td class="${style ?? 'plain'}">${value}</td></tr>`,
  );
  return markup`<table class="facts">${tableRows}</table>`;
}

function renderFigure(figure: ReportFigure | undefined): Markup {
  if (!figure) {
    return markup`<td></td>`;
  }
  const image = figure.kind === 'still' ? markup`<img src="${figure.dataUri}" alt="">` : figure.svg;
  return markup`<td>${image}<p class="caption">${figure.caption}</p></td>`;
}

function renderFigures([left, right]: ReportFigure[]): Markup {
  return markup`<table class="figures"><tr>${renderFigure(left)}${renderFigure(right)}</tr></table>`;
}

function renderSignature(labels: NonNullable<ReportSection['signatureLabels']>): Markup {
  return markup`
    <table class="signature"><tr>
      <td class="caption">${labels.placeAndDate}</td>
      <td class="spacer"></td>
      <td class="caption">${labels.signature}</td>
    </tr></table>`;
}

function renderSection(section: ReportSection): Markup {
  const { title, rows, paragraphs, figures = [], signatureLabels } = section;
  const textLength = rows.reduce((sum, row) => sum + row.value.length, 0);
  return markup`
    <section class="${textLength <= MAX_UNBROKEN_TEXT_LENGTH ? 'unbroken' : 'breakable'}">
      <h2>${title}</h2>
      ${rows.length > 0 && renderRows(rows)}
      ${paragraphs.map((paragraph) => markup`<p>${paragraph}</p>`)}
      ${figures.length > 0 && renderFigures(figures)}
      ${signatureLabels ? renderSignature(signatureLabels) : null}
    </section>`;
}

/** Tables and no flex boxes, because WKWebView breaks those badly across pages. */
export function renderReportHtml(report: Report): string {
  return markup`<!DOCTYPE html>
<html lang="${report.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no, date=no, address=no">
    <meta http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${report.title}, ${report.reference}</title>
    <style>${REPORT_STYLESHEET}</style>
  </head>
  <body>
    <table class="letterhead"><tr>
      <td><h1>${report.title}</h1>${report.subtitle}</td>
      <td class="reference">${report.reference}<br>${report.savedOn}</td>
    </tr></table>
    ${report.sections.map(renderSection)}
  </body>
</html>`.toString();
}
