import example from '../../../firebase.config.example.json';
import {readFirebaseConfig} from '../firebaseConfig';

const complete = {
  apiKey: 'key',
  projectId: 'family',
  appId: '1:2:web:3',
  functionsUrl: 'https://functions.example',
};

test('stray spaces and a final slash are dropped', () => {
  const pasted = {
    ...complete,
    apiKey: ' key\n',
    functionsUrl: 'https://functions.example/ ',
  };
  expect(readFirebaseConfig(pasted)).toEqual({config: complete});
});

test('a missing file says how to make one', () => {
  const result = readFirebaseConfig(undefined);
  expect(result).toEqual({
    problem: expect.stringContaining('Copy firebase.config.example.json'),
  });
});

test.each([[example], [null], [[]], ['text']])(
  '%j has every setting named',
  contents => {
    expect(readFirebaseConfig(contents)).toEqual({
      problem: expect.stringContaining(
        'apiKey, projectId, appId, functionsUrl.',
      ),
    });
  },
);

test('a server without https is refused', () => {
  expect(
    readFirebaseConfig({...complete, functionsUrl: 'http://functions.example'}),
  ).toEqual({
    problem: expect.stringContaining('valid functionsUrl.'),
  });
});
