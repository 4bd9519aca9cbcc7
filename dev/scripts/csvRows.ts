import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

/** The cells of one row, by column name. */
export type CsvRow = Record<string, string>;

export function readCsvRows(filePath: string): CsvRow[] {
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<CsvRow>(readFileSync(filePath, 'utf8'), options).data;
}
