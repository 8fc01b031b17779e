// Metro applies this preset by default, but jest-expo's iOS and Android presets need it declared.
module.exports = { presets: ['babel-preset-expo'] };
