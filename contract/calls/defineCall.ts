import type {z} from 'zod';

export interface CallLimits {
  /** Calls by one account to one server instance. */
  perMinute: number;
  maxBytes: number;
}

export interface CallDefinition<
  Schema extends z.ZodType,
  Reply,
> extends CallLimits {
  input: Schema;
  /** Carries the reply's type and holds no value. */
  reply?: {type: Reply};
}

const DEFAULT_LIMITS: CallLimits = {perMinute: 60, maxBytes: 8 * 1024};

type Definer<Reply> = <Schema extends z.ZodType>(
  input: Schema,
  limits?: Partial<CallLimits>,
) => CallDefinition<Schema, Reply>;

export function defineCall<Reply = void>(): Definer<Reply> {
  return (input, limits) => ({input, ...DEFAULT_LIMITS, ...limits});
}
