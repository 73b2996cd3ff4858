import { renderReceiptHtml } from './receiptHtml';

test('typed text cannot become markup', () => {
  const sections = [[['Reason', '<img src=x> & "more"']]];

  const html = renderReceiptHtml({ title: 'Notice', status: 'Received', sections });

  expect(html).toContain('&lt;img src=x&gt; &amp; &quot;more&quot;');
});
