import { AppState, type AppStateStatus } from 'react-native';
import { distinctUntilChanged, map, Observable } from 'rxjs';

const appState$ = new Observable<AppStateStatus>((subscriber) => {
  const subscription = AppState.addEventListener('change', (state) => subscriber.next(state));
  subscriber.next(AppState.currentState);
  return () => subscription.remove();
});

export const isForeground$ = appState$.pipe(
  // iOS reports "inactive" while the app is visible behind a system prompt or Control Centre.
  map((state) => state === 'active' || state === 'inactive'),
  distinctUntilChanged(),
);
