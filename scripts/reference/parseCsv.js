import Papa from 'papaparse'

/** Rows as objects keyed by the header line. Every value is a string. */
export function parseCsv(text) {
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data
}
