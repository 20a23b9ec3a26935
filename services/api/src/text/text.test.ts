import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold, keywords, startingWith, terms, tsvectorOf, words } from '.';

describe('text handling', () => {
  it.each([
    ['Zürich', 'zurich'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse'],
    ['Tromsø Ærø', 'tromso aero'],
    ['İSTANBUL Diyarbakır', 'istanbul diyarbakir'],
    ['Đà Nẵng', 'da nang'],
    ['ΑΘΉΝΑΣ', 'αθηνασ'],
    ['Орёл', 'орел'],
    ['ＳＱＬ', 'sql'],
    ['शिक्षक', 'शिक्षक'],
  ])('folds %s to %s', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });

  it('keeps the names of languages apart', () => {
    expect(words('C/C++, C#, ASP.NET, .NET, network, example.net, R&D, 5+ years')).toEqual(
      'c c++ c# asp .net .net network example net r&d 5 years'.split(' '),
    );
    expect(words('NodeJS')).toEqual(words('Node.js'));
  });

  it('finds any part of a text without spaces', () => {
    expect(words('高级软件工程师')).toEqual(expect.arrayContaining(words('工程')));
    expect(words('高级软件工程师')).not.toEqual(expect.arrayContaining(words('程工')));
    expect(words('Javaエンジニア')).toEqual(expect.arrayContaining(['java', ...words('エンジニア')]));
  });

  it('stems lightly', () => {
    expect(terms('nurses nursing engineering companies planning')).toEqual(
      terms('nurse nurse engineer company plan'),
    );
    expect(terms('business analysis marketing AWS')).toEqual(['business', 'analysis', 'marketing', 'aws']);
  });

  it('drops stop words unless nothing else is asked', () => {
    expect(keywords('head of IT')).toEqual(['head', 'it']);
    expect(keywords('the')).toEqual(['the']);
  });

  it('writes vectors and queries', () => {
    expect(tsvectorOf(terms('C++ Developers, developer tools'))).toBe("'c++' 'developer' 'tool'");
    expect(startingWith('softw')).toBe("('softw':*)");
    expect(startingWith('engineerin', 't:')).toBe("('t:engineerin':* | 't:engineer')");
  });

  it('never lets a quote, a backslash or a space into a term', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) =>
        terms(text).every((term) => !/['\\\s]/.test(term)),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
