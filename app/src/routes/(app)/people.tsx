export { PeopleScreen as default } from '../../features/profiles/people-screen';
