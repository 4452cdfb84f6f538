import {execFileSync} from 'node:child_process';

test('answers every line in order, bad ones included', () => {
  const lines = [
    '\ufeff{"as":"number","input":"0161 496 0204","region":"GB"}',
    'not JSON',
    '',
    '{"as":"number","input":"12"}',
    '{"as":"fax","input":"12"}',
    '{"as":"host","input":"www.example.com."}',
  ];
  const output = execFileSync('npm', ['run', '-s', 'verdict'], {
    input: lines.join('\r\n'),
    encoding: 'utf8',
  });
  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    {
      subjects: [{kind: 'number', value: '+441614960204'}],
      verdict: 'unknown',
      score: 0,
    },
    {error: expect.stringContaining('must be JSON')},
    {error: 'Enter a valid number'},
    {error: expect.stringContaining('must be JSON')},
    {subjects: [{kind: 'domain', value: 'example.com'}]},
  ]);
});
