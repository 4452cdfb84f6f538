import {z} from 'zod';

const setting = z.string().trim().min(1);

const schema = z.object({
  apiKey: setting,
  projectId: setting,
  appId: setting,
  // Every call carries the user's ID token, so nothing but https will do.
  functionsUrl: setting
    .regex(/^https:\/\/[a-z\d.-]+(:\d+)?(\/[\w./-]*)?$/i)
    .transform(url => url.replace(/\/+$/, '')),
});

export type FirebaseConfig = z.output<typeof schema>;

export type ConfigResult = {config: FirebaseConfig} | {problem: string};

/** `contents` is undefined when firebase.config.json could not be read. */
export function readFirebaseConfig(contents: unknown): ConfigResult {
  if (contents === undefined) {
    return {
      problem:
        'firebase.config.json is missing or is not JSON. Copy firebase.config.example.json to that name, fill it in and build again.',
    };
  }
  const parsed = schema.safeParse(Object.assign({}, contents));
  if (parsed.success) {
    return {config: parsed.data};
  }
  const fields = new Set(parsed.error.issues.map(issue => issue.path[0]));
  return {
    problem: `firebase.config.json needs a valid ${[...fields].join(', ')}. Fill it in and build again.`,
  };
}
