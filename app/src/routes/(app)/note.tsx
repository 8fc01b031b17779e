export { NoteScreen as default } from '../../features/log-entries/note-screen';
