import * as english from '../../src/locales/en';
import * as portuguese from '../../src/locales/pt-BR';

/** Lists each key path with the variables that its text interpolates. */
function listSignatures(node, path = '') {
  if (typeof node === 'string') {
    const variables = new Set(node.match(/{{\w+}}/g));
    // A singular form can spell its count out.
    variables.delete('{{count}}');
    return [[path, ...[...variables].sort()].join(' ')];
  }
  return Object.entries(node)
    .flatMap(([key, child]) => listSignatures(child, `${path}.${key}`))
    .sort();
}

test.each(Object.keys(portuguese))(
  'the %s namespace has the same keys and variables in both languages',
  namespace => {
    expect(listSignatures(english[namespace])).toEqual(
      listSignatures(portuguese[namespace]),
    );
  },
);
