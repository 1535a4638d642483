const server = (...names) => `^apps/server/src/(${names.join('|')})`;
const BASE = ['settings', 'providerSettings', 'addresses', 'secrets'];

/** Of the server's own files, these may import only each other and the layers below. */
const layer = (names, below) => ({
  name: `${names[0]}-imports-upwards`,
  severity: 'error',
  from: { path: server(...names) },
  to: { path: server(''), pathNot: server(...names, ...below) },
});

export default {
  forbidden: [
    { name: 'circle', severity: 'error', from: {}, to: { circular: true } },
    layer(BASE, []),
    layer(['db/'], BASE),
    layer(['http/'], [...BASE, 'db/']),
  ],
  options: {
    // An import of a type counts too.
    tsPreCompilationDeps: true,
    includeOnly: '^apps/',
  },
};
