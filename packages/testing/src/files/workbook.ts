import { strToU8, zipSync } from 'fflate';

type Cell = string | number | Date;

const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function writeCell(cell: Cell, address: string): string {
  if (cell instanceof Date) {
    return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + 25_569}</v></c>`;
  }

  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

/** The least that is an XLSX file. `edit` changes each sheet's XML. */
export function writeWorkbook(
  tabs: Record<string, Cell[][]>,
  edit = (xml: string) => xml
): Uint8Array {
  const names = Object.keys(tabs);
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="rId${at}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(tabs).map((rows, at) => [
        `xl/worksheets/sheet${at}.xml`,
        edit(
          `<worksheet><sheetData>${rows.map((cells, row) => `<row r="${row + 1}">${cells.map((cell, column) => writeCell(cell, `${String.fromCharCode(65 + column)}${row + 1}`)).join('')}</row>`).join('')}</sheetData></worksheet>`
        )
      ])
    )
  };

  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])
    ),
    { level: 1 }
  );
}
