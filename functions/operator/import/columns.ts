import {OperatorError} from '../OperatorError';
import {quoted} from '../fields';
import {readRows} from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

/** Best first, in the form that `plain` gives. */
const USUAL_NAMES = {
  organisation:
    'organizationname organization orgname org agencyname agency companyname company businessname business institution owner name organizacion empresa nombre',
  domain:
    'domainname domain websiteurl website webaddress site url homepage web dominio sitioweb',
  phone:
    'phonenumber phone telephonenumber telephone phoneno tel contactnumber telefono',
};

type Field = keyof typeof USUAL_NAMES;

/** Headings that the operator gave in place of the usual ones. */
export type ColumnNames = Partial<Record<Field, string>>;

export interface Layout {
  delimiter: string;
  headerLine: number;
  /** Places in a row; -1 for a column that the file lacks. */
  columns: Record<Field, number>;
}

const plain = (heading: string): string =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('organisation', 'organization');

function columnsIn(
  cells: string[],
  named: ColumnNames,
): Layout['columns'] | null {
  const headings = cells.map(plain);
  const find = (field: Field): number =>
    (named[field] ? [plain(named[field])] : USUAL_NAMES[field].split(' '))
      .map(name => headings.indexOf(name))
      .find(place => place >= 0) ?? -1;
  const columns = {
    organisation: find('organisation'),
    domain: find('domain'),
    phone: find('phone'),
  };
  const complete =
    columns.organisation >= 0 &&
    Math.max(columns.domain, columns.phone) >= 0 &&
    (!named.domain || columns.domain >= 0) &&
    (!named.phone || columns.phone >= 0);
  return complete ? columns : null;
}

/** The header is the first row that names the columns, and it settles the separator. */
export function findLayout(text: string, named: ColumnNames): Layout {
  const top = text.split('\n', HEADER_WITHIN_LINES).join('\n');
  for (const delimiter of DELIMITERS) {
    for (const {line, cells} of readRows(top, delimiter)) {
      const columns = cells && columnsIn(cells, named);
      if (columns) {
        return {delimiter, headerLine: line, columns};
      }
    }
  }
  const given = Object.values(named).flatMap(name =>
    name ? quoted(name) : [],
  );
  throw new OperatorError(
    `No row in the first ${HEADER_WITHIN_LINES} lines names an organisation column and a domain or phone column` +
      (given.length > 0
        ? `, with ${given.join(' and ')} among them.`
        : '; name them with --organisation-column, --domain-column and --phone-column.'),
  );
}
