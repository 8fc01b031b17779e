import process from 'node:process';

// Knip evaluates the Expo configs, which require this variable.
process.env.SERVER_URL ??= 'https://boats.example.com';

export default {
  workspaces: {
    // The config plugins that this project names are dependencies of the app that it wraps.
    'dev/phone': { expo: false, entry: ['app.config.ts'], ignoreDependencies: ['expo-dev-client'] },
  },
};
