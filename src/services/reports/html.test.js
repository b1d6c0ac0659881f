import { html } from './html';

describe('html', () => {
  it('escapes interpolated text', () => {
    expect(String(html`<p>${'<b>Roof & "A"'}</p>`)).toBe(
      '<p>&lt;b&gt;Roof &amp; &quot;A&quot;</p>',
    );
  });

  it('inserts nested markup and arrays unescaped', () => {
    expect(String(html`<ul>${[html`<li>${0}</li>`, null]}</ul>`)).toBe('<ul><li>0</li></ul>');
  });
});
