import { distinctUntilChanged, filter, firstValueFrom, map, type Observable } from 'rxjs';
import type { PhoneState, PromptKind } from '../simulator/phone-state';
import type { SimulatedPhone } from '../simulator/simulated-phone';

/** Emits the selected value on subscription and whenever it changes. */
export function observeValue<Value>(
  state$: Observable<PhoneState>,
  selectValue: (state: PhoneState) => Value,
): Observable<Value> {
  return state$.pipe(map(selectValue), distinctUntilChanged());
}

/** Shows a permission prompt on `phone`, and resolves once its answer is in the phone's state. */
export async function showPrompt(
  { store }: SimulatedPhone,
  state$: Observable<PhoneState>,
  kind: PromptKind,
): Promise<void> {
  const isShown = () => store.getState().prompts.includes(kind);
  if (!isShown()) store.setState(({ prompts }) => ({ prompts: [...prompts, kind] }));
  await firstValueFrom(state$.pipe(filter(() => !isShown())));
}
