/** Names that phishing sites borrow. */
export const BRANDS = `
  paypal apple appleid icloud amazon amzn netflix microsoft office365 outlook
  onedrive sharepoint google gmail facebook instagram whatsapp telegram yahoo
  docusign dropbox linkedin spotify steamcommunity roblox ebay walmart costco
  usps fedex dhl ups royalmail evri dpd postoffice canadapost auspost correos
  jppost inpost chase wellsfargo bankofamerica bofa citi citibank citizensbank
  capitalone usaa navyfederal truist amex americanexpress venmo zelle cashapp
  barclays hsbc lloyds halifax natwest santander monzo revolut scotiabank rbc
  commbank westpac anz sbi hdfc icici paytm bbva caixabank smbc rakuten mercari
  irs hmrc dvla nhs mygov gov govuk dmv medicare ezpass sunpass fastrak verizon
  tmobile att xfinity vodafone telstra coinbase binance metamask trezor ledger
  kucoin uniswap trustwallet robinhood allegro
`;

/** Words that make a throw-away address sound official. */
export const LURES = `
  login logon signin verify verification secure security account update confirm
  support billing payment payee refund rebate claim reward prize gift bonus
  wallet auth authorise recover restore unlock suspend alert notice review appeal
  redeliver delivery parcel package tracking reschedule toll unpaid cancel
  helpdesk service customer webmail password validate airdrop device kyc sso
`;
