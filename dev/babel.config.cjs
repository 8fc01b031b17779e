/**
 * TypeBox declares a module-level variable named `Object`. It shadows the global in the
 * `Object.defineProperty` calls that Metro adds to every ES module, so the bundle throws on load.
 */
function renameObjectBinding() {
  return {
    visitor: {
      Program({ scope }) {
        if (scope.hasOwnBinding('Object')) scope.rename('Object');
      },
    },
  };
}

module.exports = { presets: ['babel-preset-expo'], plugins: [renameObjectBinding] };
