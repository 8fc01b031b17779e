import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { logFailure } from '../../runtime/log-failure';
import type { ChatAddress } from './chat-address';
import { observeDraft, saveDraft } from './local-messages';

const SAVE_DELAY_MS = 400;

/** The typed text, which outlasts leaving the chat or the app. */
export function useDraft(address: ChatAddress) {
  const account = useAccount();
  const savedText = useQuery(observeDraft, address);
  const [edit, setEdit] = useState<{ text: string; address: ChatAddress }>();
  // An id that arrives after the first keystroke may hold a draft that the user has not seen.
  const draftAddress = edit?.address ?? address;
  const saveText = useMemo(
    () =>
      debounce((text: string) => {
        saveDraft(account, draftAddress, text).catch(logFailure('saveDraft'));
      }, SAVE_DELAY_MS),
    [account, draftAddress],
  );
  useEffect(() => saveText.flush, [saveText]);

  function setText(text: string) {
    setEdit({ text, address: draftAddress });
    saveText(text);
  }

  return [edit?.text ?? savedText ?? '', setText] as const;
}
