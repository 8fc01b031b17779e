import '@expo/metro-runtime';
// Installs the loader for the dynamic imports below.
import 'expo';

// The top-level page is the simulator. It loads this same script in one frame for each phone.
if (window.frameElement) {
  void import('./app-frame/start-app-frame').then(({ startAppFrame }) => startAppFrame());
} else {
  void import('./start-simulator').then(({ startSimulator }) => startSimulator());
}
