import {asHtml} from '../asHtml';

test("a sender's markup cannot hide or restyle a warning", () => {
  expect(asHtml('<!-- Bank & Co <b>\nScam')).toBe(
    '&lt;!-- Bank &amp; Co &lt;b&gt;<br>Scam',
  );
});
