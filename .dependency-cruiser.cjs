/** For each directory of src/, the other directories of src/ that it may import. */
const allowedImports = {
  domain: [],
  content: ['domain'],
  services: ['domain'],
  data: ['domain', 'content', 'services'],
  stores: ['domain', 'content', 'data'],
  application: ['domain', 'content', 'services', 'data', 'stores'],
  i18n: ['domain'],
  ui: [],
  hooks: ['domain', 'content', 'services', 'data', 'stores', 'application', 'i18n'],
};
allowedImports.components = [...allowedImports.hooks, 'hooks', 'ui'];
allowedImports.features = [...allowedImports.components, 'components'];
allowedImports.screens = [...allowedImports.features, 'features'];
allowedImports.navigation = [...allowedImports.screens, 'screens'];

const layerRules = Object.entries(allowedImports).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: {
    path: '^src/',
    pathNot: [`^src/(${[layer, ...allowedLayers].join('|')})/`, '^src/navigation/routes\\.ts$'],
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-unresolved-imports',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: 'no-react-below-hooks',
      severity: 'error',
      from: { path: '^src/(domain|content|data|stores|application)/' },
      to: { path: 'node_modules/@?(react|expo)' },
    },
    {
      name: 'no-imports-between-features',
      severity: 'error',
      from: { path: '^src/features/([^/]+)/' },
      to: { path: '^src/features/', pathNot: '^src/features/$1/' },
    },
    {
      name: 'no-imports-between-screen-areas',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'native-services-only-in-the-entry',
      severity: 'error',
      from: { pathNot: ['^index\\.ts$', '^src/services/native/'] },
      to: { path: '^src/services/native/' },
    },
    {
      name: 'no-development-code-in-production',
      severity: 'error',
      from: { path: ['^index\\.ts$', '^src/'] },
      to: { path: '^(dev|test|benchmarks|tools)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['/__tests__/', '/\\.expo/'] },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'types', 'default'],
      mainFields: ['react-native', 'module', 'main', 'types'],
    },
  },
};
