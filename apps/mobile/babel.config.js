/**
 * Metro does not drop unused exports, so a package's index would bring all of the package along.
 * This gives each imported name an import of its own, from the path that `locate` returns.
 */
function oneImportPerName({ types }, { packages, locate }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (!packages.test(source.value) || !specifiers.every(({ imported }) => imported)) return;
        path.replaceWithMultiple(
          specifiers.map(({ local, imported }) => {
            const [from, name] = locate(source.value, imported.name);
            return types.importDeclaration(
              [types.importSpecifier(local, types.identifier(name))],
              types.stringLiteral(from),
            );
          }),
        );
      },
    },
  };
}

const icons = {
  packages: /^react-native-heroicons\/\w+$/,
  locate: (set, icon) => [`${set}/${icon}`, 'default'],
};
// Keeps the parser and the live bill out of the web build's first load. See metro.config.js.
const siblings = {
  packages: /^@receipt-splitting\/(core|client|client\/table)$/,
  locate: (sibling, name) => [`${sibling}#${name}`, name],
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [
    [oneImportPerName, icons, 'icons'],
    ...(api.caller((caller) => caller?.platform === 'web')
      ? [[oneImportPerName, siblings, 'siblings']]
      : []),
  ],
});
