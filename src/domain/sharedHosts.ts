/** Why a site's name says nothing about one of its pages. */
export type Sharing = 'shortener' | 'publisher';

const hosts = (names: string): ReadonlySet<string> =>
  new Set(names.trim().split(/\s+/));

const SHORTENERS = hosts(`
  bit.ly bitly.com bitly.ws j.mp tinyurl.com tiny.cc tiny.one t.co t.ly goo.gl
  goo.su is.gd v.gd ow.ly buff.ly rebrand.ly rb.gy cutt.ly shorturl.at short.gy
  s.id lnkd.in bl.ink qrco.de surl.li clck.ru u.to bit.do reurl.cc shorte.st
  adf.ly soo.gd urlz.fr n9.cl acortar.link trib.al fb.me share.google
`);

/** Every page is somebody else's. */
const PUBLISHERS = hosts(`
  sites.google.com docs.google.com drive.google.com script.google.com
  groups.google.com forms.google.com forms.gle storage.googleapis.com
  firebasestorage.googleapis.com storage.cloud.google.com s3.amazonaws.com
  forms.office.com forms.microsoft.com sway.office.com sway.cloud.microsoft
  forms.cloud.microsoft onedrive.live.com 1drv.ms express.adobe.com
  raw.githubusercontent.com gist.github.com cdn.discordapp.com discord.gg
  t.me telegram.me telegra.ph wa.me wa.link chat.whatsapp.com api.whatsapp.com
  m.me linktr.ee bio.link beacons.ai taplink.cc form.jotform.com tally.so
  ipfs.io pastebin.com we.tl youtu.be
`);

/** The front page is the owner's, and anyone can publish under a path. */
const COMMUNITIES = hosts(`
  facebook.com instagram.com x.com twitter.com tiktok.com youtube.com
  linkedin.com reddit.com pinterest.com medium.com github.com gitlab.com
  dropbox.com notion.so canva.com jotform.com surveymonkey.com gofundme.com
  paypal.me cash.app
`);

/** Forwarding pages that disguise where they lead. */
const FORWARDERS = ['google.com/amp/', 'bing.com/ck/'];

/** They give each customer a subdomain, and the Public Suffix List may not say so. */
const LANDLORDS = hosts(`
  weebly.com weeblysite.com wordpress.com godaddysites.com 000webhostapp.com
  mystrikingly.com jimdosite.com jimdofree.com site123.me webnode.page
  webnode.com tumblr.com substack.com squarespace.com sharepoint.com glitch.me
  tilda.ws ucoz.net mailchimpsites.com zendesk.com freshdesk.com odoo.com
  hpage.com over-blog.com neocities.org mybluehost.me
`);

export function sharingOf(host: string, path: string): Sharing | null {
  const name = host.replace(/^(?:www|m|mobile)\.(?=.*\.)/, '');
  if (
    SHORTENERS.has(name) ||
    FORWARDERS.some(page => (name + path).startsWith(page))
  ) {
    return 'shortener';
  }
  return PUBLISHERS.has(name) || (COMMUNITIES.has(name) && path !== '/')
    ? 'publisher'
    : null;
}

export function isSharedHost(host: string): boolean {
  return sharingOf(host, '/') !== null;
}

export function letsSubdomains(domain: string): boolean {
  return LANDLORDS.has(domain);
}
