import AdmZip from 'adm-zip';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_DAYS_BEFORE_1970 = 25_569;

function cellXml(value, at) {
  if (value === null) return '';
  if (value instanceof Date) {
    return `<c r="${at}" s="1"><v>${value.getTime() / 86_400_000 + EXCEL_DAYS_BEFORE_1970}</v></c>`;
  }
  if (typeof value === 'string') return `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${at}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, column) => cellXml(value, 'ABCDEFGH'[column] + (index + 1))).join('')}</row>`;

/** An xlsx file of `{ sheet name: rows }`, with real number, truth and date cells. */
export function workbook(sheets) {
  const zip = new AdmZip();
  const add = (path, xml) => zip.addFile(`xl/${path}`, Buffer.from(xml));
  const each = write => Object.keys(sheets).map(write).join('');
  add(
    'workbook.xml',
    `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets>${each((name, i) => `<sheet name="${name}" sheetId="${i + 1}" r:id="r${i}"/>`)}</sheets></workbook>`,
  );
  add(
    '_rels/workbook.xml.rels',
    `<Relationships>${each((_, i) => `<Relationship Id="r${i}" Type="${OFFICE}/worksheet" Target="sheet${i}.xml"/>`)}<Relationship Id="s" Type="${OFFICE}/styles" Target="styles.xml"/></Relationships>`,
  );
  add(
    'styles.xml',
    `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  );
  for (const [i, rows] of Object.values(sheets).entries()) {
    add(
      `sheet${i}.xml`,
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    );
  }
  return zip.toBuffer();
}
