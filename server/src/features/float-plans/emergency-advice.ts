/** The step after calling an overdue skipper, in the mails and on the watcher's page. */
export const EMERGENCY_ADVICE =
  "If you can't reach them, call the emergency number (112 in Europe, 999 in the UK, 911 in North America) and ask for the coastguard.";
