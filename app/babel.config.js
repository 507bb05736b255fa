module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Worklets must come last, and it cannot read class static blocks.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, where lazy routes need import() turned into require().
    test: {plugins: ['dynamic-import-node']},
  },
};
