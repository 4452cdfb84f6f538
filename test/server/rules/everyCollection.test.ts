import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {COLLECTIONS} from './expectations';
import {collectionsUsedIn} from './collectionsUsedIn';

const inProject = (path: string) => join(__dirname, '../../..', path);

test('the table has exactly the collections that the server and the operator use', () => {
  expect(
    collectionsUsedIn(
      ...['functions/src', 'functions/operator', 'contract'].map(inProject),
    ),
  ).toEqual([...COLLECTIONS].sort());
});

test('the rules open no collection that the table lacks', () => {
  const rules = readFileSync(inProject('functions/firestore.rules'), 'utf8');
  const matched = [...rules.matchAll(/match \/([^/\s]+)/g)].map(
    ([, name]) => name!,
  );
  expect(matched.filter(name => !COLLECTIONS.includes(name))).toEqual([
    'databases',
  ]);
});
