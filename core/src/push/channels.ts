// Android notification channels. The app creates them, and the server names one in each push.
export const MESSAGE_CHANNEL_ID = 'messages';
export const ASSIST_CHANNEL_ID = 'assists';
