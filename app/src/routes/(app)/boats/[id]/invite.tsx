export { InviteScreen as default } from '../../../../features/members/invite-screen';
