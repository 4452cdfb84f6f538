import type {
  Channel,
  Instant,
  Mode,
  SubjectKind,
  Verdict,
} from '@kithbell/contract/vocabulary';
import type {Organisation, ReputationEntry} from '@kithbell/contract/community';

export interface Subject {
  kind: SubjectKind;
  /** E.164, a registrable domain in punycode, or a sender in lower case. */
  value: string;
}

export type InputProblem =
  | 'empty'
  | 'invalidNumber'
  | 'missingAreaCode'
  | 'invalidLink'
  | 'unsupportedScheme'
  | 'tooLong'
  | 'invalidEntry'
  | 'emergencyNumber'
  | 'sharedHost';

export type Parsed<Value> = {value: Value} | {problem: InputProblem};

export type Source =
  | 'model'
  | 'community'
  | 'verified'
  | 'blocklist'
  | 'markedSafe'
  | 'trusted'
  | 'emergency';

export type ReasonCode =
  | 'emergencyNumber'
  | 'onBlocklist'
  | 'markedSafe'
  | 'trustedNumber'
  | 'verifiedRecord'
  | 'callerIdCanBeFaked'
  | 'forgedCallerId'
  | 'communityReports'
  | 'onWatchList'
  | 'reportedSince'
  | 'scamWording'
  | 'scamLikeLink'
  | 'hiddenDestination'
  | 'carriesAnotherLink'
  | 'bareAddress'
  | 'unusualLetters'
  | 'anyoneCanPublish'
  | 'shortenedLink'
  | 'impersonation'
  | 'hiddenCaller'
  | 'ambiguousNumber'
  | 'tooManyDigits'
  | 'addressAtScamSite'
  | 'nameOnly'
  | 'notTrusted'
  | 'emergencyWindow'
  | 'noWarningSigns'
  | 'notChecked';

export type NextStep =
  | 'carryOn'
  | 'callBackToBeSure'
  | 'stayCareful'
  | 'askFamily'
  | 'dontAnswer'
  | 'dontReply'
  | 'dontOpen'
  | 'useRealContact';

/** The kind of trick, which picks the tip that fits a verdict. */
export type ScamTopic =
  | 'call'
  | 'link'
  | 'text'
  | 'delivery'
  | 'bank'
  | 'code'
  | 'prize'
  | 'government'
  | 'relative'
  | 'job';

/** What the community and the records say about one subject. */
export interface Reputation {
  /** Null when nothing is known of the subject. */
  entry: ReputationEntry | null;
  /** When the server last answered for it; null if it never has. */
  fetchedAt: Instant | null;
  /** The answer is over seven days old. */
  stale: boolean;
  /** On the watch list, with no newer answer to say otherwise. */
  watchListed: boolean;
}

/** Where a subject stands on the member's and the family's lists. */
export interface ListStanding {
  /** By a person. Automatic entries only record a block and decide nothing. */
  blocked: boolean;
  markedSafe: boolean;
  /** One of this child's trusted numbers. */
  trusted: boolean;
  /** A member's own number. */
  family: boolean;
}

/** The sender, a link, a number or the wording. */
export interface PartResult {
  role: 'sender' | 'link' | 'number' | 'wording';
  /** Null for the wording and for a hidden caller. */
  subject: Subject | null;
  /** False for an emergency or family number, a page on a shared host and a sender who cannot be told for sure. */
  reportable: boolean;
  verdict: Verdict;
  score: number;
  sources: Source[];
  reasons: ReasonCode[];
  reputation: Reputation | null;
}

/** Holds no words of a message and no path of a link, so it can be stored and shared. */
export interface CheckResult {
  kind: 'number' | 'sender' | 'link' | 'text';
  verdict: Verdict;
  score: number;
  sources: Source[];
  reasons: ReasonCode[];
  nextStep: NextStep;
  topic: ScamTopic;
  parts: PartResult[];
  /** What Block, Report as scam and Mark safe act on: the worst reportable part. */
  target: Subject | null;
  /** The organisation that the item names while leading elsewhere. */
  realContact: Organisation | null;
  /** A lookup was needed and failed or ran out of time. */
  offline: boolean;
}

export type Action = 'allowed' | 'warned' | 'blocked';

export interface CheckEvent {
  id: string;
  channel: Channel;
  /** Empty when there is no subject. */
  subjectHash: string;
  /** The caller, sender or site. Empty for a hidden caller or bare wording. */
  displaySubject: string;
  result: CheckResult;
  mode: Mode;
  action: Action;
  userOverride: 'none' | 'false_alarm' | 'flagged';
  at: Instant;
}
