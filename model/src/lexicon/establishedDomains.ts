import {lazySet} from './lists';

/**
 * Domains whose owner controls every host beneath them. Model-written. Being
 * here only silences the model: it is no evidence that a link is safe.
 */
export const establishedDomains = lazySet(`
  google.com google.co.uk google.ca google.com.au google.co.in google.es google.de
  google.fr google.it google.com.br google.com.mx google.co.jp g.co g.page gmail.com
  youtube.com youtu.be ytimg.com ggpht.com gstatic.com googlevideo.com gvt1.com
  gvt2.com google-analytics.com googletagmanager.com googlesyndication.com
  googleadservices.com googletagservices.com doubleclick.net app-measurement.com
  youtube-nocookie.com android.com crashlytics.com recaptcha.net 1e100.net
  apple.com apple.co apple.news icloud.com icloud-content.com mzstatic.com me.com
  cdn-apple.com apple-dns.net aaplimg.com apple-cloudkit.com itunes.com
  microsoft.com microsoftonline.com microsoftonline-p.com microsoft365.com live.com
  office.com office.net office365.com outlook.com hotmail.com msn.com bing.com aka.ms
  msauth.net msftauth.net msftconnecttest.com msedge.net windowsupdate.com windows.com
  skype.com xbox.com xboxlive.com onedrive.com linkedin.com licdn.com github.com
  amazon.com amazon.co.uk amazon.ca amazon.in amazon.es amazon.de amazon.fr amazon.it
  amazon.co.jp amazon.com.au amazon.com.mx amazon.com.br amzn.to amzn.com amzn.eu
  amzn.in a.co media-amazon.com ssl-images-amazon.com images-amazon.com
  amazon-adsystem.com amazonvideo.com amazontrust.com amazonalexa.com primevideo.com
  payments-amazon.com amazonpay.in amazonsilk.com facebookmail.com att-mail.com
  paypal-community.com paypal-corp.com rakuten.co.jp rakuten-card.co.jp smbc-card.com
  facebook.com facebook.net fb.com fb.me fbcdn.net messenger.com meta.com
  instagram.com cdninstagram.com whatsapp.com whatsapp.net threads.net x.com
  twitter.com twimg.com tiktok.com tiktokcdn.com tiktokcdn-us.com tiktokv.com
  snapchat.com sc-cdn.net pinterest.com reddit.com discord.com discordapp.com
  discordapp.net telegram.org signal.org zoom.us slack.com dropbox.com dropboxapi.com
  adobe.com adobelogin.com docusign.com docusign.net yahoo.com yahoo.co.jp yimg.com
  aol.com wikipedia.org netflix.com netflix.net nflxvideo.net nflxso.net nflximg.net
  spotify.com scdn.co hulu.com disneyplus.com twitch.tv roblox.com rbxcdn.com
  steampowered.com steamcommunity.com steamstatic.com steamcontent.com steamserver.net
  epicgames.com playstation.com playstation.net nintendo.com nintendo.net minecraft.net
  cloudflare.com cloudflare-dns.com akamai.net akamaiedge.net akamaized.net
  akamaihd.net akadns.net edgekey.net edgesuite.net digicert.com okta.com auth0.com
  duosecurity.com sentry.io appsflyer.com adjust.com samsung.com norton.com mcafee.com
  paypal.com paypal.me paypalobjects.com venmo.com cash.app zellepay.com zelle.com
  stripe.com squareup.com wise.com revolut.com klarna.com coinbase.com binance.com
  kraken.com ledger.com trezor.io metamask.io robinhood.com intuit.com visa.com
  mastercard.com americanexpress.com discover.com chase.com jpmorgan.com
  bankofamerica.com bofa.com wellsfargo.com wf.com citi.com citibank.com
  citibankonline.com capitalone.com usbank.com pnc.com truist.com td.com tdbank.com
  citizensbank.com citizensbankonline.com huntington.com regions.com 53.com mtb.com
  usaa.com navyfederal.org ally.com schwab.com fidelity.com vanguard.com chime.com
  synchrony.com experian.com barclays.co.uk barclaycard.co.uk hsbc.com hsbc.co.uk
  lloydsbank.com lloydsbank.co.uk halifax.co.uk halifax-online.co.uk natwest.com
  nationwide.co.uk santander.co.uk santander.com santanderbank.com bancosantander.es
  tsb.co.uk monzo.com rbc.com royalbank.com rbcroyalbank.com scotiabank.com bmo.com
  cibc.com interac.ca desjardins.com commbank.com.au westpac.com.au nab.com.au anz.com
  anz.com.au sbi.co.in onlinesbi.sbi sbicard.com hdfcbank.com hdfcbk.io icicibank.com
  axisbank.com kotak.com paytm.com phonepe.com bbva.es bbva.mx caixabank.es
  usps.com ups.com fedex.com dhl.com dhl.de royalmail.com ryml.me evri.com evri.link
  dpd.co.uk dpd.com dpdlocal.co.uk yodel.co.uk parcelforce.com postoffice.co.uk
  inpost.co.uk canadapost.ca canadapost-postescanada.ca purolator.com auspost.com.au
  mypo.st anpost.com correos.es ontrac.com delhivery.com bluedart.com narvar.com
  att.com att.net verizon.com verizonwireless.com vzw.com t-mobile.com xfinity.com
  comcast.net spectrum.net ee.co.uk o2.co.uk three.co.uk vodafone.co.uk vodafone.com
  bt.com sky.com virginmedia.com telstra.com telstra.com.au optus.com.au rogers.com
  bell.ca telus.com airtel.in jio.com movistar.es
  ebay.com ebay.co.uk ebayimg.com ebaystatic.com walmart.com walmartimages.com
  target.com costco.com bestbuy.com homedepot.com lowes.com etsy.com shopify.com
  shop.app cvs.com walgreens.com boots.com tesco.com argos.co.uk flipkart.com
  uber.com ubereats.com lyft.com doordash.com instacart.com deliveroo.co.uk airbnb.com
  booking.com expedia.com aa.com delta.com united.com southwest.com ba.com
  ticketmaster.com opentable.com e-zpassny.com ezpassnj.com sunpass.com
  bayareafastrak.org id.me canada.ca gc.ca nhs.uk nhs.net bbc.co.uk bbc.com
  apple-livephotoskit.com safebrowsing.apple microsoftazuread-sso.com s-microsoft.com
  amazonpay.com amazonmusic.com amazonbusiness.com assoc-amazon.com loginwithamazon.com
  paypal-communication.com paypal-prepaid.com ebayinc.com whatsappbrand.com steam-chat.com
  tiktokv.us tiktokcdn-eu.com 3gppnetwork.org f-secure.com uniswap.org allegrolokalnie.pl
  rakuten-sec.co.jp transaccionesbancolombia.com crypto.com life360.com ezpassmd.com
  ezpassva.com thetollroads.com illinoistollway.com tollsbymailny.com paturnpike.com
  w-mt.co t-mo.co thd.co bby.me abnb.me drd.sh inst.cr swa.is fkrt.it
`);
