import { useState } from 'react';
import { useStore } from 'zustand';
import type { CaughtMail } from '../../server/mail-catcher';
import { Button, ListButton, ListSection } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

export const MAIL_SECTION_ID = 'mail';

/** As in a mail client, remote content is blocked and links open in a new tab. */
const MAIL_HEAD_HTML = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<base target="_blank">`;

export function MailSection({ simulator }: PhoneProps) {
  const messages = useStore(simulator.server.store, (state) => state.messages);
  const [openedMail, setOpenedMail] = useState<CaughtMail | null>(null);
  const rows = messages.map((mail, index) => (
    <ListButton
      key={index}
      icon="email-outline"
      title={mail.subject}
      detail={`To ${mail.to}`}
      onClick={() => setOpenedMail(mail)}
    />
  ));

  return (
    <>
      <ListSection
        title="Mail"
        id={MAIL_SECTION_ID}
        emptyText="Every email that the server sends arrives here."
      >
        {rows.toReversed()}
      </ListSection>
      {openedMail && <MailDialog mail={openedMail} onClose={() => setOpenedMail(null)} />}
    </>
  );
}

const showDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

function MailDialog({ mail, onClose }: { mail: CaughtMail; onClose: () => void }) {
  return (
    <dialog ref={showDialog} className="mail-dialog" aria-label={mail.subject} onClose={onClose}>
      <header>
        <div>
          <h2 className="heading">{mail.subject}</h2>
          <p className="hint">
            From {mail.from} to {mail.to}
          </p>
        </div>
        <Button onClick={onClose}>Close</Button>
      </header>
      {mail.html === '' ? (
        <pre>{mail.text}</pre>
      ) : (
        <iframe
          title="Message"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={MAIL_HEAD_HTML + mail.html}
        />
      )}
    </dialog>
  );
}
