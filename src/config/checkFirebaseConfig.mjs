/* eslint-env es2022, node */
// Release builds run this first, so that no app ships without its server.
import {readFileSync} from 'node:fs';
import {readFirebaseConfig} from './firebaseConfig.ts';

function loadConfigFile() {
  try {
    // Trimming also drops a byte order mark.
    return JSON.parse(readFileSync('firebase.config.json', 'utf8').trim());
  } catch {
    return undefined;
  }
}

const {problem} = readFirebaseConfig(loadConfigFile());
if (problem) {
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}
