import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import type {Link, Text} from '../src/subjects';
import {findLinks, toLink} from './findLinks';

export interface Row<Subject> {
  subject: Subject;
  isScam: boolean;
  source: string;
  /** The kind of scam, where the source gives one. */
  type?: string;
  /** For a written text: its file's topic, its line, and its share of that line's weight. */
  topic?: string;
  line?: string;
  share?: number;
}

export type Split = 'train' | 'dev';

const labelled = z.object({
  label: z.enum(['scam', 'legit']),
  source: z.string(),
  type: z.string().optional(),
});
const textLine = labelled.extend({text: z.string()});
const linkLine = labelled.extend({url: z.string()});

export function linesOf(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function toText(text: string): Text {
  return {kind: 'text', text, links: findLinks(text)};
}

export function readTexts(folder: string, split: Split): Row<Text>[] {
  return linesOf(join(folder, `texts-${split}.jsonl`)).map(line => {
    const {text, label, source, type} = textLine.parse(JSON.parse(line));
    return {subject: toText(text), isScam: label === 'scam', source, type};
  });
}

export function readLinks(folder: string, split: Split): Row<Link>[] {
  return linesOf(join(folder, `links-${split}.jsonl`)).flatMap(line => {
    const {url, label, source} = linkLine.parse(JSON.parse(line));
    const subject = toLink(url);
    return subject ? [{subject, isScam: label === 'scam', source}] : [];
  });
}
