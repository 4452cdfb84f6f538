export interface Link {
  kind: 'link';
  href: string;
  /** Lower case, punycode. */
  host: string;
  /** The registrable domain, a shared host's tenant, or an IP address. */
  domain: string;
}

export interface Text {
  kind: 'text';
  text: string;
  links: readonly Link[];
}

export interface ModelScorer {
  /** From 0 to 1: Suspicious from 0.5, Scam from 0.8. Not a probability. */
  score(subject: Link | Text): number;
}
