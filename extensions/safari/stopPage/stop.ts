// The entry of the page that takes a scam page's place. Only the extension can open it.
import {glyphs} from '../../../src/shared/components/glyphs';
import {dateWords} from '../../../src/shared/format/dateWords';
import {createI18n, translatorFor} from '../../../src/shared/i18n/createI18n';
import {
  describeNextStep,
  describeReasons,
  describeSources,
  describeVerdict,
} from '../../../src/shared/i18n/describeVerdict';
import type {Stop} from '../pageCheck';
import {WORDS} from './words';

const {result, language, mode}: Stop = JSON.parse(
  decodeURIComponent(location.hash.slice(1)),
);
const t = translatorFor(createI18n(language), mode);
const words = WORDS[language];

const part = (id: string): HTMLElement => document.getElementById(id)!;

const texts = {
  title: t('protectionNotices.stoppedPage'),
  verdict: describeVerdict(t, result.verdict),
  site: result.parts[0]?.subject?.value,
  sources: describeSources(t, result),
  nextStep: describeNextStep(t, result),
  realSite: result.realContact?.domains[0],
  close: words.close,
  mistake: mode === 'kid' ? words.mistakeForChild : words.mistakeForAdult,
};

document.documentElement.lang = language;
document.title = texts.title;
for (const [id, text] of Object.entries(texts)) {
  part(id).textContent = text ?? '';
}
for (const reason of describeReasons(
  t,
  result,
  dateWords(t, language, Date.now()),
)) {
  part('reasons').appendChild(document.createElement('li')).textContent =
    reason;
}
part('glyph').setAttribute('d', glyphs.stop);
part('close').addEventListener('click', async () =>
  browser.tabs.remove((await browser.tabs.getCurrent()).id),
);
