export { DirectChatScreen as default } from '../../../../features/chat/chat-screen';
