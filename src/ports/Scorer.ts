export interface LinkToScore {
  kind: 'link';
  /** As a browser would serialise it. A bare host arrives as `https://host/`. */
  href: string;
  /** Lower case, punycode. */
  host: string;
  /** The registrable domain, a shared host's tenant, or an IP address. */
  domain: string;
}

export interface TextToScore {
  kind: 'text';
  /** The whole message as it arrived, links included. */
  text: string;
  links: readonly LinkToScore[];
}

/** The on-device scam model. */
export interface Scorer {
  /** From 0 to 1. A verdict is Suspicious from 0.5 and Scam from 0.8. */
  score(subject: LinkToScore | TextToScore): number;
}
