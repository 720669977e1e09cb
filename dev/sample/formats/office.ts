import { XMLBuilder } from 'fast-xml-parser';
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '$' });

/** XML trees by their paths in the package. */
type Parts = Record<string, object>;

/** `targets` holds one path for each relationship type. */
function createRelationships(targets: Record<string, string>) {
  const Relationship = Object.entries(targets).map(([type, target], index) => ({
    $Id: `rId${index + 1}`,
    $Type: `${RELATIONSHIP_TYPES}/${type}`,
    $Target: target,
  }));
  return { Relationships: { $xmlns: `${SCHEMAS}/package/2006/relationships`, Relationship } };
}

function createPackage(contentTypes: Record<string, string>, parts: Parts): BlobPart {
  const Types = {
    $xmlns: `${SCHEMAS}/package/2006/content-types`,
    Default: {
      $Extension: 'rels',
      $ContentType: 'application/vnd.openxmlformats-package.relationships+xml',
    },
    Override: Object.entries(contentTypes).map(([path, type]) => ({
      $PartName: `/${path}`,
      $ContentType: `application/vnd.openxmlformats-officedocument.${type}+xml`,
    })),
  };
  const entries = Object.entries({ '[Content_Types].xml': { Types }, ...parts }).map(
    ([path, tree]) => [path, strToU8(xmlBuilder.build(tree))],
  );
  return new Uint8Array(zipSync(Object.fromEntries(entries)));
}

export function createDocx(paragraphs: string[]): BlobPart {
  const body = { 'w:p': paragraphs.map((text) => ({ 'w:r': { 'w:t': text } })) };
  return createPackage(
    { 'word/document.xml': 'wordprocessingml.document.main' },
    {
      '_rels/.rels': createRelationships({ officeDocument: 'word/document.xml' }),
      'word/document.xml': {
        'w:document': { '$xmlns:w': `${SCHEMAS}/wordprocessingml/2006/main`, 'w:body': body },
      },
    },
  );
}

export function createXlsx(rows: (string | number)[][]): BlobPart {
  const $xmlns = `${SCHEMAS}/spreadsheetml/2006/main`;
  const strings = rows.flat().filter((value) => typeof value === 'string');
  const row = rows.map((values) => ({
    c: values.map((value) =>
      typeof value === 'number' ? { v: value } : { $t: 's', v: strings.indexOf(value) },
    ),
  }));
  const sheet = { $name: 'Sheet1', $sheetId: 1, '$r:id': 'rId1' };
  return createPackage(
    {
      'xl/workbook.xml': 'spreadsheetml.sheet.main',
      'xl/worksheets/sheet1.xml': 'spreadsheetml.worksheet',
      'xl/sharedStrings.xml': 'spreadsheetml.sharedStrings',
    },
    {
      '_rels/.rels': createRelationships({ officeDocument: 'xl/workbook.xml' }),
      'xl/_rels/workbook.xml.rels': createRelationships({
        worksheet: 'worksheets/sheet1.xml',
        sharedStrings: 'sharedStrings.xml',
      }),
      'xl/workbook.xml': {
        workbook: { $xmlns, '$xmlns:r': RELATIONSHIP_TYPES, sheets: { sheet } },
      },
      'xl/worksheets/sheet1.xml': { worksheet: { $xmlns, sheetData: { row } } },
      'xl/sharedStrings.xml': { sst: { $xmlns, si: strings.map((text) => ({ t: text })) } },
    },
  );
}
