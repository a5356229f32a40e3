import { typesetMath } from './typesetMath';

it('draws glyphs as paths in the current colour', () => {
  expect(typesetMath('x', 'inline').svg).toMatch(
    /fill="currentColor".*<path d="/,
  );
});

it('leaves no data attributes in the markup', () => {
  expect(typesetMath('\\frac{1}{2}', 'inline').svg).not.toContain('data-');
});

it('measures a descender below the baseline', () => {
  expect(typesetMath('y', 'inline').depthEm).toBeGreaterThan(
    typesetMath('x', 'inline').depthEm,
  );
});

it('sets a display fraction taller than an inline one', () => {
  const tex = '\\frac{1}{2}';

  expect(typesetMath(tex, 'display').heightEm).toBeGreaterThan(
    typesetMath(tex, 'inline').heightEm,
  );
});

it.each(['\\frac{1}', '\\unknown'])(
  'returns null for the invalid TeX %s',
  tex => {
    expect(typesetMath(tex, 'inline')).toBeNull();
  },
);

it('draws a stretched bar without a nested svg element', () => {
  const { svg } = typesetMath('0.\\overline{36}', 'inline');

  expect(svg.match(/<svg/g)).toHaveLength(1);
});
