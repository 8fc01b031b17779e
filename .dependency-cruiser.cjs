const testPaths = ['\\.test\\.tsx?$', '/test/'];

module.exports = {
  forbidden: [
    {
      name: 'shipped-workspaces-import-only-core',
      severity: 'error',
      from: { path: '^(core|app|server|watch)/', pathNot: testPaths },
      to: { path: '^(app|server|watch|dev|e2e|bench)/', pathNot: '^$1/' },
    },
    {
      name: 'shipped-code-imports-no-tests',
      severity: 'error',
      from: { path: '^(core|app|server|watch)/', pathNot: testPaths },
      to: { path: testPaths, pathNot: 'node_modules' },
    },
    {
      name: 'core-imports-no-node-builtins',
      severity: 'error',
      from: { path: '^core/', pathNot: testPaths },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'core-imports-no-frameworks',
      severity: 'error',
      from: { path: '^core/', pathNot: testPaths },
      to: { path: 'node_modules/(react|expo|@nozbe|fastify|kysely|pg/)' },
    },
    {
      name: 'only-device-adapters-import-native-modules',
      severity: 'error',
      from: { path: '^app/src/', pathNot: ['^app/src/device/', ...testPaths] },
      to: {
        path: [
          '^app/src/device/',
          'node_modules/expo-(crypto|keep-awake|localization|location|notifications|secure-store|task-manager)/',
          'node_modules/expo-(document-picker|file-system|image-picker|print|sensors|sharing)/',
          'node_modules/(burnt|react-native-(compressor|maps)|@react-native-community/netinfo)/',
          'node_modules/@nozbe/watermelondb/adapters/sqlite/',
        ],
      },
    },
    {
      name: 'no-circular',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'no-unresolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!.*node_modules/).*/(dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
