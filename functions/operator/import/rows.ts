import {CsvError, parse} from 'csv-parse/sync';

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  /** Null when the row opens a quotation mark and never closes it. */
  cells: string[] | null;
}

/** What the parser makes of an open quote when it meets a later row's. */
const ranOn = (cell: string): boolean => /^"[^"]*\n/.test(cell);

/** A stray quote would swallow the rows below it, so reading starts again on the next line. */
export function readRows(text: string, delimiter: string): Row[] {
  const bytes = Buffer.from(`${text}\n`);
  const rows: Row[] = [];
  let next = {offset: 0, line: 1};

  while (next.offset < bytes.length) {
    const start = next;
    try {
      parse(bytes.subarray(start.offset), {
        delimiter,
        record_delimiter: '\n',
        relax_column_count: true,
        relax_quotes: true,
        trim: true,
        on_record(cells, read) {
          if (cells.some(ranOn)) {
            throw new CsvError(
              'CSV_QUOTE_NOT_CLOSED',
              'A quote is not closed.',
            );
          }
          rows.push({line: next.line, cells});
          next = {
            offset: start.offset + read.bytes,
            line: start.line + read.lines,
          };
          return null;
        },
      });
      break;
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error;
      }
      rows.push({line: next.line, cells: null});
      next = {
        offset: bytes.indexOf('\n', next.offset) + 1,
        line: next.line + 1,
      };
    }
  }
  return rows;
}
