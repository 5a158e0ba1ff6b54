const PRODUCT = '^(src|modules|desktop|server)/|^(index\\.tsx|app\\.config\\.ts)$';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('product-imports-no-tooling', { path: PRODUCT }, { path: '^(dev|test|bench)/' }),
    forbid(
      'core-is-platform-independent',
      { path: '^src/core/' },
      { pathNot: '^src/core/|^node_modules/(mobx|zod|@scure/base|unicode-segmenter|papaparse)/' },
    ),
    forbid(
      'ui-imports-no-feature',
      { path: '^src/ui/' },
      { path: '^(src/(features|app|platform)|modules|desktop|server)/' },
    ),
    forbid(
      'screens-import-no-adapter',
      { path: '^src/(features|app)/' },
      { path: '^(src/platform|modules|desktop|server)/' },
    ),
    forbid(
      'adapters-import-no-screen',
      { path: '^(src/platform|modules|desktop|server)/' },
      { path: '^src/(ui|features|app)/' },
    ),
    forbid('app-imports-no-node-program', { path: '^src/' }, { path: '^(desktop|server)/' }),
    forbid('app-imports-no-node-builtin', { path: '^src/' }, { dependencyTypes: ['core'] }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|ios|android|test-results)/|(^|/)\\.(cache|expo|build)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
