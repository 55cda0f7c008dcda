module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Jest cannot evaluate the import() calls of React.lazy.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
