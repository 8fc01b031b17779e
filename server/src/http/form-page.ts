import { COLORS, getTextStyle } from '../mail/mail-theme';

/** For a page that has a form and no script. */
export const FORM_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
};

export const BUTTON_STYLE = `width:100%;min-height:48px;border:0;border-radius:6px;cursor:pointer;background:${COLORS.accent};${getTextStyle(17, 'surface', 600)}`;
