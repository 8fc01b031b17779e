import type { Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { defineLocalValue } from '../../store/local-value';

const defineDismissal = (offerId: string) => defineLocalValue(`dismissedOffer.${offerId}`, false);

export function observeIsOfferDismissed({ store }: Account, offerId: string): Observable<boolean> {
  return defineDismissal(offerId).observeValue(store);
}

export function dismissOffer({ store }: Account, offerId: string): Promise<void> {
  return store.runTransaction((transaction) =>
    defineDismissal(offerId).setValue(transaction, true),
  );
}
