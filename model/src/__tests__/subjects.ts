import {findLinks, toLink} from '../../training/findLinks';
import {createModelScorer} from '..';

export const scorer = createModelScorer();

export const scoreText = (text: string, links = findLinks(text)) =>
  scorer.score({kind: 'text', text, links});

export const scoreLink = (address: string) =>
  scorer.score(
    toLink(address.includes('://') ? address : `https://${address}`)!,
  );
