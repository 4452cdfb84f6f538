import {domainSubject} from '../../../src/domain/subjects';
import type {Subject} from '../../../src/domain/types';
import {OperatorError} from '../OperatorError';
import {quoted, readName, readNumber, readSite} from '../fields';
import {findLayout, type ColumnNames, type Layout} from './columns';
import {readRows, type Row} from './rows';

/** A subject, and who the file says it belongs to. */
export interface Listing extends Subject {
  organisation: string;
}

export interface Listings {
  /** One for each distinct subject. */
  listings: Listing[];
  /** Both count rows. */
  accepted: number;
  rejected: number;
  /** A line for each rejected row and each caution about an accepted one. */
  remarks: string[];
}

function listingsIn(
  {cells}: Row,
  {columns}: Layout,
  region: string,
): {listings: Listing[]; cautions: string[]} {
  if (!cells) {
    throw new OperatorError('a quotation mark is not closed');
  }
  const site = cells[columns.domain]?.trim();
  const phone = cells[columns.phone]?.trim();
  if (!site && !phone) {
    throw new OperatorError('it has no domain or phone number');
  }
  const organisation = readName(
    cells[columns.organisation] ?? '',
    'the organisation',
  );
  const links = site ? [readSite(site)] : [];
  const numbers = phone ? [readNumber(phone, region)] : [];
  return {
    listings: [...links.map(domainSubject), ...numbers].map(subject => ({
      ...subject,
      organisation,
    })),
    cautions: links
      .filter(({host, domain}) => host !== domain && host !== `www.${domain}`)
      .map(({host, domain}) => `${host} verifies the whole of ${domain}`),
  };
}

export function readListings(
  fileText: string,
  region: string,
  columnNames: ColumnNames = {},
): Listings {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new OperatorError('The file is empty.');
  }
  const layout = findLayout(text, columnNames);
  const rows = readRows(text, layout.delimiter).filter(
    ({line, cells}) =>
      line > layout.headerLine && cells?.join('').trim() !== '',
  );
  const bySubject = new Map<string, Listing>();
  const remarks: string[] = [];
  let rejected = 0;

  for (const row of rows) {
    try {
      const {listings, cautions} = listingsIn(row, layout, region);
      for (const listing of listings) {
        const first = bySubject.get(listing.value) ?? listing;
        bySubject.set(first.value, first);
        if (first.organisation !== listing.organisation) {
          cautions.push(
            `${first.value} keeps its first owner, ${quoted(first.organisation)}`,
          );
        }
      }
      remarks.push(
        ...cautions.map(each => `Line ${row.line} accepted, but ${each}`),
      );
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      rejected++;
      remarks.push(`Line ${row.line} rejected: ${error.message}`);
    }
  }
  const listings = [...bySubject.values()];
  return {listings, accepted: rows.length - rejected, rejected, remarks};
}
