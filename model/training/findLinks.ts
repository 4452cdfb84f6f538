import {LinkifyIt} from 'linkify-it';
import {parse} from 'tldts';
import {cheapSuffixes} from '../src/lexicon/hosts';
import type {Link} from '../src/subjects';

const linkify = new LinkifyIt({fuzzyLink: true}).tlds(
  [...cheapSuffixes(), 'app', 'dev', 'page'].filter(
    suffix => !suffix.includes('.'),
  ),
  true,
);

export function toLink(url: string): Link | undefined {
  if (!/^https?:/i.test(url) || !URL.canParse(url)) {
    return undefined;
  }
  const {href, hostname: host} = new URL(url);
  const domain = parse(host, {allowPrivateDomains: true}).domain ?? host;
  return {kind: 'link', href, host, domain};
}

export function findLinks(text: string): Link[] {
  return (linkify.match(text) ?? []).flatMap(match => toLink(match.url) ?? []);
}
