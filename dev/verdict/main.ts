// Replays items through the app's offline check: one JSON object a line in, one out.
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream/promises';
import {createModelScorer} from '@kithbell/model';
import {createI18n} from '../../src/shared/i18n/createI18n';
import {LINE_FORMAT, answerLine} from './answerLine';

async function* answers(): AsyncGenerator<string> {
  const scorer = createModelScorer();
  const {t} = createI18n('en');
  const lines = createInterface({input: process.stdin, crlfDelay: Infinity});
  for await (const line of lines) {
    if (line.trim() !== '') {
      yield `${JSON.stringify(answerLine(line, scorer, t))}\n`;
    }
  }
}

if (process.stdin.isTTY) {
  console.error(`Type one item a line, as ${LINE_FORMAT}. Ctrl-D ends.`);
}

pipeline(answers, process.stdout).catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` may stop early.
  if (error.code !== 'EPIPE') {
    throw error;
  }
});
