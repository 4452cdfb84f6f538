import {createModelScorer} from '@kithbell/model';
import {readFirebaseConfig} from './src/config/firebaseConfig';
import {authPersistence} from './src/native/authPersistence';
import {launchApp, launchConfigProblem} from './src/native/launch';
import {createBackend} from './src/services/core/createBackend';

function loadConfigFile() {
  // Metro lets a file be missing only when `require` stands directly in a `try`.
  try {
    return require('./firebase.config.json');
  } catch {
    return undefined;
  }
}

const {config, problem} = readFirebaseConfig(loadConfigFile());

if (config) {
  const {functionsUrl, ...options} = config;
  launchApp(() => require('./App').App, {
    backend: createBackend({
      options,
      functionsUrl,
      persistence: authPersistence,
    }),
    scorer: createModelScorer(),
  });
} else {
  launchConfigProblem(problem);
}
