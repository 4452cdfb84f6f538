// The Firestore emulator can report a commit as failed when a listener closes during it.
jest.retryTimes(process.env.CI ? 1 : 0, {logErrorsBeforeRetry: true});
