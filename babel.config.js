module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Metro does not tree-shake: this rewrites imports of Paper to the modules in use.
    production: {plugins: ['react-native-paper/babel']},
    // Jest cannot evaluate the import() calls of React.lazy.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
