// ESLint keeps the order of the folders. This finds circles among files, through imports of types too.
module.exports = {
  forbidden: [{ name: 'no-circular', severity: 'error', from: {}, to: { circular: true } }],
  options: { tsPreCompilationDeps: true, includeOnly: '^(src|core|server|web|bench|training|scripts|e2e)/' },
};
