import {lazySet} from './lists';

/** Shorteners that anyone can use. The address says nothing of where it leads. */
export const shorteners = lazySet(`
  bit.ly bitly.com tinyurl.com t.co goo.gl ow.ly is.gd v.gd cutt.ly rb.gy t.ly
  rebrand.ly shorturl.at tiny.cc tiny.one buff.ly bit.do s.id lnkd.in ht.ly j.mp
  qrco.de linktr.ee tr.ee clck.ru u.to short.gy shorturl.gg surl.li x.gd soo.gd
  bl.ink dub.sh page.link app.link onelink.me eepurl.com conta.cc
`);

/** Links that open a chat with whoever made them. */
export const chatHosts = lazySet(`
  wa.me wa.link chat.whatsapp.com api.whatsapp.com t.me telegram.me line.me
  lin.ee m.me signal.me discord.gg
`);

/** Parts of established domains where anyone can publish. */
export const openHosts = lazySet(`
  sites.google.com docs.google.com drive.google.com script.google.com forms.gle
  storage.googleapis.com firebasestorage.googleapis.com storage.cloud.google.com
  forms.office.com forms.microsoft.com sway.office.com onedrive.live.com 1drv.ms
  express.adobe.com new.express.adobe.com s3.amazonaws.com
  raw.githubusercontent.com dl.dropboxusercontent.com
`);

/** Suffixes sold for next to nothing, and so favoured for throw-away domains. */
export const cheapSuffixes = lazySet(`
  tk ml ga cf gq cc pw ws su top xyz icu vip click link buzz cyou sbs cfd bond
  rest monster quest lol shop site online live club work fun space website store
  info life world win xin ink wang ltd help support today mom autos beauty hair
  skin boats homes pics cam best bid loan men my.id biz.id web.id
`);
