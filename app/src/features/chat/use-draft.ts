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
  const [typedText, setTypedText] = useState<string>();
  const saveText = useMemo(
    () =>
      debounce((text: string) => {
        saveDraft(account, address, text).catch(logFailure('saveDraft'));
      }, SAVE_DELAY_MS),
    [account, address],
  );
  useEffect(() => saveText.flush, [saveText]);

  function setText(text: string) {
    setTypedText(text);
    saveText(text);
  }

  return [typedText ?? savedText ?? '', setText] as const;
}
