// Finds what Safari 15.0 lacks in a script or a style sheet, by MDN's data.
import { createRequire } from 'node:module';
import { camelCase } from 'es-toolkit/string';
import { Linter } from 'eslint';

const { api, css, javascript } = createRequire(import.meta.url)(
  '@mdn/browser-compat-data',
);

const isThere = ({ __compat }) =>
  [__compat.support.safari_ios]
    .flat()
    .some(
      ({ version_added: since, flags }) =>
        !flags && parseFloat(String(since).replace('≤', '')) <= 15,
    );

const partsOf = (feature) =>
  Object.entries(feature)
    .map(([name, part]) => [name.replace(/_static$/, ''), part])
    .filter(([name, part]) => part.__compat && !name.includes('_'));

const lackingIn = (feature) =>
  partsOf(feature).flatMap(([name, part]) => (isThere(part) ? [] : [name]));

const pathsLackingIn = (owners) =>
  Object.entries(owners).flatMap(([owner, feature]) =>
    lackingIn(feature).map((name) => `${owner}.${name}`),
  );

/** Such as `Array.findLast`, whether it belongs to the class or to its instances. */
export const LATER_BUILT_INS = pathsLackingIn(javascript.builtins);

const CLASSES = { ...api, ...javascript.builtins };
const GLOBALS = new Set([CLASSES, api.Window].flatMap(lackingIn));
const MEMBERS = new Set([
  ...pathsLackingIn({
    ...CLASSES,
    crypto: api.Crypto,
    document: api.Document,
    navigator: api.Navigator,
  }),
  ...[...GLOBALS].flatMap((name) => [`window.${name}`, `globalThis.${name}`]),
]);

// A call does not say what it is made on, so only names that nothing older has can be told.
const OLDER_NAMES = new Set(
  Object.values(CLASSES)
    .flatMap(partsOf)
    .flatMap(([name, part]) => (isThere(part) ? [name] : [])),
);
const METHODS = new Set(
  'Array String Set Blob AbortSignal Element HTMLElement HTMLFormElement HTMLInputElement HTMLDialogElement'
    .split(' ')
    .flatMap((name) => lackingIn(CLASSES[name]))
    .filter((name) => !OLDER_NAMES.has(name)),
);

// Single words, such as `scale` and `page`, name too much else.
const PROPERTIES = lackingIn(css.properties).filter((name) => /\w-/.test(name));
const STYLE_KEYS = new Set(PROPERTIES.map(camelCase));
const LATER_CSS = new RegExp(
  [
    `(?<![\\w-])(${PROPERTIES.join('|')})(?=:)`,
    `:(${lackingIn(css.selectors).join('|')})(?![\\w-])`,
    `@(${lackingIn(css['at-rules']).join('|')})(?= )`,
    `\\b(${lackingIn(css.types.color).join('|')})(?=\\()`,
    '(?<=\\d)([dsl]v|cq)(h|w|min|max)\\b',
  ].join('|'),
  'g',
);

export const laterInStyles = (text) => text.match(LATER_CSS) ?? [];

export function laterInScript(source) {
  const found = new Set();
  const note = (names, name) => names.has(name) && found.add(name);

  // A string may become a style or a regular expression.
  function read(text) {
    if (/\(\?<[=!]/.test(text)) found.add('lookbehind');
    laterInStyles(text).forEach((name) => found.add(name));
  }

  const create = ({ sourceCode }) => ({
    Program: (node) =>
      sourceCode
        .getScope(node)
        .through.forEach(({ identifier }) => note(GLOBALS, identifier.name)),
    // The only syntax of ES2022 that it cannot read.
    StaticBlock: () => found.add('static block'),
    Literal: ({ raw }) => read(raw),
    TemplateElement: ({ value }) => read(value.raw),
    'ObjectExpression > Property': ({ key }) => note(STYLE_KEYS, key.name),
    'MemberExpression[computed=false]': ({ object, property }) =>
      note(MEMBERS, `${object.name}.${property.name}`),
    'MemberExpression[computed=false].callee': ({ property }) =>
      note(METHODS, property.name),
  });

  const syntaxErrors = new Linter().verify(source, {
    languageOptions: { ecmaVersion: 2022, sourceType: 'script' },
    plugins: { safari: { rules: { later: { create } } } },
    rules: { 'safari/later': 'error' },
  });
  return [...syntaxErrors.map(({ message }) => message), ...found];
}
