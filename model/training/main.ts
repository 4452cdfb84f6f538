import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {program} from 'commander';
import type {LinearModel} from '../src/linear';
import {scoreLink} from '../src/scorer';
import type {Link, ModelScorer, Text} from '../src/subjects';
import {weighLink} from '../src/weighLink';
import {report} from './report';
import {readLinks, readTexts, type Row} from './rows';
import {trainLinks} from './trainLinks';
import {trainTexts} from './trainTexts';
import {onePerLine, sharedLinkTexts, writtenTexts} from './written';

function save(file: string, name: string, model: LinearModel): void {
  if (model.scam <= model.suspicious) {
    throw new Error(
      `Too few genuine rows to tell Suspicious from Scam in ${name}.`,
    );
  }
  writeFileSync(
    join(__dirname, '../src', file),
    '// Written by `npm run model:train`. The model card credits the data.\n' +
      `export const ${name} = ${JSON.stringify(model, null, 2)};\n`,
  );
}

/** As in the app, a text takes the worst of its wording and its links. */
function worstPart(scorer: ModelScorer, text: Text): number {
  return Math.max(...[text, ...text.links].map(part => scorer.score(part)));
}

function train(folder: string): void {
  const linkRows = readLinks(folder, 'train');
  const textRows = readTexts(folder, 'train');
  const links = trainLinks(linkRows);
  const texts = trainTexts(textRows, sharedLinkTexts(linkRows), links);
  save('weightsForLinks.ts', 'LINK_MODEL', links.model);
  save('weightsForTexts.ts', 'TEXT_MODEL', texts.model);

  const devLinks = readLinks(folder, 'dev');
  const unseenLink = (row: Row<Link>): number => {
    const model = links.withoutSource(row);
    return scoreLink(model, weighLink(model, row.subject));
  };
  const unseenText = (row: Row<Text>): number =>
    worstPart(texts.withoutSource(row), row.subject);
  report('Links, source left out', linkRows, unseenLink);
  report('Dev links, source left out', devLinks, unseenLink);
  report('Texts, source left out', textRows, unseenText);
  report(
    'Texts with a link, source left out',
    textRows.filter(row => row.subject.links.length > 0),
    unseenText,
  );
  report('Dev texts, source left out', readTexts(folder, 'dev'), unseenText);
  report(
    'Written texts, fold left out',
    onePerLine(writtenTexts()),
    unseenText,
    row => row.topic,
  );
  report(
    'Written texts beside dev links, fold left out',
    sharedLinkTexts(devLinks),
    unseenText,
  );
}

program
  .name('npm run model:train --')
  .description('Rebuilds the weights and prints held-out estimates.')
  .argument('<folder>', 'holds {texts,links}-{train,dev}.jsonl')
  .action(train)
  .parse();
