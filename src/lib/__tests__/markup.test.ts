import { markup } from '../markup';

describe('markup', () => {
  it('escapes the five special characters of a string', () => {
    expect(markup`<p>${`<a href="x">'&'</a>`}</p>`.toString()).toBe(
      '<p>&lt;a href=&quot;x&quot;&gt;&#39;&amp;&#39;&lt;/a&gt;</p>',
    );
  });

  it('does not escape nested markup a second time', () => {
    const items = ['a&b', 'c'].map((text) => markup`<li>${text}</li>`);

    expect(markup`<ul>${items}</ul>`.toString()).toBe('<ul><li>a&amp;b</li><li>c</li></ul>');
  });

  it('renders null and false as nothing, and zero as a number', () => {
    expect(markup`${null}${false}${0}`.toString()).toBe('0');
  });

  it('replaces the characters that XML forbids', () => {
    expect(markup`${'a\u0000b\ud800c\uffff'}`.toString()).toBe('a\ufffdb\ufffdc\ufffd');
  });

  it('keeps line breaks, umlauts and emoji', () => {
    expect(markup`${'Straße\n🚲'}`.toString()).toBe('Straße\n🚲');
  });
});
