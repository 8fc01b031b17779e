import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { ListSection, RowContent, type RowContentProps } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

const URL_PATTERN = /https?:\/\/\S+/;

/** What the app has sent to the share sheet and to the printer. */
export function OutputSections({ phone }: PhoneProps) {
  const sharedTexts = useStore(phone.store, (state) => state.sharedTexts);
  const sharedFiles = useStore(phone.store, (state) => state.sharedFiles);
  const printJobs = useStore(phone.store, (state) => state.printJobs);
  return (
    <>
      <ListSection title="Shared links" emptyText={`Links that ${phone.name} shares arrive here.`}>
        {sharedTexts.map(({ id, message }) => (
          <OutputLink
            key={id}
            icon="open-in-new"
            title="Open the link"
            detail={message}
            href={URL_PATTERN.exec(message)?.[0]}
            target="_blank"
            rel="noreferrer"
          />
        ))}
      </ListSection>
      <ListSection title="Shared files" emptyText={`Files that ${phone.name} shares arrive here.`}>
        {sharedFiles.map(({ name, mimeType, url }) => (
          <OutputLink
            key={url}
            icon="download-outline"
            title={name}
            detail={mimeType}
            href={url}
            download={name}
          />
        ))}
      </ListSection>
      <ListSection title="Printer" emptyText={`Pages that ${phone.name} prints arrive here.`}>
        {printJobs.map(({ title, url }) => (
          <OutputLink
            key={url}
            icon="printer-outline"
            title={title}
            detail="Open, then print from the browser"
            href={url}
            target="_blank"
          />
        ))}
      </ListSection>
    </>
  );
}

/** The simulated phone shows no share sheet, so the new row is the only feedback. */
function revealRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

function OutputLink({ icon, title, detail, ...props }: RowContentProps & ComponentProps<'a'>) {
  return (
    <a ref={revealRow} className="list-button" {...props}>
      <RowContent icon={icon} title={title} detail={detail} />
    </a>
  );
}
