/**
 * Rewrites `import { PlusIcon } from 'react-native-heroicons/outline'` to the icon's own file.
 * Metro does not drop unused exports, so the package's index would bundle every icon.
 */
function oneFilePerIcon({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (!/^react-native-heroicons\/\w+$/.test(source.value)) return;
        path.replaceWithMultiple(
          specifiers.map(({ local, imported }) =>
            types.importDeclaration(
              [types.importDefaultSpecifier(local)],
              types.stringLiteral(`${source.value}/${imported.name}`),
            ),
          ),
        );
      },
    },
  };
}

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [oneFilePerIcon],
  };
};
