import { html } from '@remix-run/html-template';
import {
  DELETION_EFFECTS,
  FLOAT_PLAN_EFFECT,
} from '@boat-logging/core/account-deletion/deletion-effects';
import { createForm, renderField } from '../../http/form-page';
import { createHeading, createParagraph } from '../../mail/mail-blocks';
import { renderHtmlDocument } from '../../mail/mail-layout';

const TITLE = 'Delete your account';

export function renderEmailPage(email: string, errorMessage?: string): string {
  const attributes = html`name="email" type="email" autocomplete="email" value="${email}"`;
  const fields = [renderField('Email', attributes, errorMessage)];
  return renderHtmlDocument({
    title: TITLE,
    sections: [
      ...DELETION_EFFECTS.map(({ title, text }) => [createHeading(title), createParagraph(text)]),
      [createParagraph(FLOAT_PLAN_EFFECT)],
      [
        createParagraph('To keep a copy, first use Export my data in the app’s Settings.'),
        createForm('Email me a code', fields),
      ],
    ],
  });
}

export function renderCodePage(email: string, errorMessage?: string): string {
  const attributes = html`name="code" inputmode="numeric" autocomplete="one-time-code"`;
  const fields = [
    html`<input name="email" type="hidden" value="${email}" />`,
    renderField('Code', attributes, errorMessage),
  ];
  const instruction = `Type the code that we sent to ${email}, or go back for a new one. Deleting your account can’t be undone.`;
  return renderHtmlDocument({
    title: TITLE,
    sections: [[createParagraph(instruction), createForm('Delete my account', fields)]],
  });
}

export function renderDeletedPage(): string {
  const text = 'To remove the copy of your logbook from a phone, uninstall the app there.';
  return renderHtmlDocument({
    title: 'Your account is deleted',
    sections: [[createParagraph(text)]],
  });
}
