import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A cell is text, a number, or { xml } for the attributes and content after its reference. Style 1 is a date. */
function buildCell(cell, reference) {
  const xml = cell.xml ?? (typeof cell === 'number' ? `><v>${cell}</v>` : `t="inlineStr"><is><t>${cell}</t></is>`);
  return `<c r="${reference}" ${xml}</c>`;
}

function buildSheet(rows) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) => buildCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Returns a cell that a spreadsheet shows as the date and time of `serialNumber`. */
export function buildDateCell(serialNumber) {
  return { xml: `s="1"><v>${serialNumber}</v>` };
}

/** Returns the bytes of an .xlsx file. `sheetsByName` holds each sheet's rows, or its XML. */
export function buildWorkbook(sheetsByName) {
  const sheets = Object.entries(sheetsByName);
  const joinSheets = (toXml) => sheets.map(([name], index) => toXml(index + 1, name)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${joinSheets((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets((id) => `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map(([, rows], index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        typeof rows === 'string' ? rows : buildSheet(rows),
      ]),
    ),
  };
  return Buffer.from(zipSync(mapValues(parts, (xml) => strToU8(xml))));
}
