import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {program} from 'commander';
import type {LinearModel} from '../src/linear';
import {createScorer, scoreLink} from '../src/scorer';
import type {ModelScorer, Text} from '../src/subjects';
import {report} from './report';
import {readLinks, readTexts} from './rows';
import {trainLinks} from './trainLinks';
import {trainTexts} from './trainTexts';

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
  const texts = trainTexts(textRows, links);
  save('weightsForLinks.ts', 'LINK_MODEL', links.model);
  save('weightsForTexts.ts', 'TEXT_MODEL', texts.model);

  const scorer = createScorer(links.model, texts.model);
  report('Links, source left out', linkRows, row =>
    scoreLink(links.withoutSource(row), row.subject),
  );
  report('Texts, source left out', textRows, row =>
    worstPart(texts.withoutSource(row), row.subject),
  );
  report('Links, dev file', readLinks(folder, 'dev'), row =>
    scorer.score(row.subject),
  );
  report('Texts, dev file', readTexts(folder, 'dev'), row =>
    worstPart(scorer, row.subject),
  );
}

program
  .name('npm run model:train --')
  .description('Rebuilds the weights and prints held-out estimates.')
  .argument('<folder>', 'holds {texts,links}-{train,dev}.jsonl')
  .action(train)
  .parse();
