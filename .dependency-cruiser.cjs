const tests = '\\.test\\.tsx?$|/test/';
const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: tests, ...from }, to });

/** Imports run one way: apps → client → domain. */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'nothing-shipped-imports-tooling',
      { path: '^(apps|packages)/' },
      { path: `^(dev|test|bench)/|^(apps|packages)/.*(${tests})` },
    ),
    forbid(
      'domain-is-pure',
      { path: '^packages/domain/' },
      { pathNot: '^packages/domain/|node_modules/(zod|xstate)/' },
    ),
    forbid('i18n-knows-only-the-domain', { path: '^packages/i18n/' }, { path: '^(apps|packages/client)/' }),
    forbid(
      'client-runs-anywhere',
      { path: '^packages/client/' },
      { pathNot: '^packages/(client|domain)/|node_modules/(zod|xstate|tinybase|fflate)/' },
    ),
    forbid(
      'gateway-never-imports-the-phone',
      { path: '^apps/gateway/' },
      { path: '^(packages/client|apps/mobile)/' },
    ),
    forbid('phone-never-imports-the-gateway', { path: '^apps/mobile/' }, { path: '^apps/gateway/' }),
    forbid(
      'only-entries-import-adapters',
      { path: '^apps/mobile/src/(?!platform/|entry)' },
      { path: '^apps/mobile/src/platform/[^/]+/' },
    ),
    forbid(
      'design-knows-no-feature',
      { path: '^apps/mobile/src/design/' },
      { path: '^apps/mobile/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
