// Checked without zod: this runs at every launch, and a ringing call would wait for it to load.
const SETTINGS = {
  apiKey: /./,
  projectId: /./,
  appId: /./,
  // Every call carries the user's ID token, so nothing but https will do.
  functionsUrl: /^https:\/\/[a-z\d.-]+(:\d+)?(\/[\w./-]*)?$/i,
};

type Setting = keyof typeof SETTINGS;

export type FirebaseConfig = Record<Setting, string>;

export type ConfigResult = {config: FirebaseConfig} | {problem: string};

/** `contents` is undefined when firebase.config.json could not be read. */
export function readFirebaseConfig(contents: unknown): ConfigResult {
  if (contents === undefined) {
    return {
      problem:
        'firebase.config.json is missing or is not JSON. Copy firebase.config.example.json to that name, fill it in and build again.',
    };
  }
  const written: Partial<Record<Setting, unknown>> = Object(contents);
  function read(name: Setting): string {
    const value = written[name];
    return typeof value === 'string' ? value.trim() : '';
  }
  const invalid = (Object.keys(SETTINGS) as Setting[]).filter(
    name => !SETTINGS[name].test(read(name)),
  );
  if (invalid.length > 0) {
    return {
      problem: `firebase.config.json needs a valid ${invalid.join(', ')}. Fill it in and build again.`,
    };
  }
  return {
    config: {
      apiKey: read('apiKey'),
      projectId: read('projectId'),
      appId: read('appId'),
      functionsUrl: read('functionsUrl').replace(/\/+$/, ''),
    },
  };
}
