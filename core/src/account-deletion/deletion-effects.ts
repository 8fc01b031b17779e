/** What the app and the web page tell a user before they delete their account. */
export const DELETION_EFFECTS = [
  {
    title: 'Deleted for good',
    text: 'Your trips, notes, photos, posts, messages, positions and links, and any boat that is yours alone.',
  },
  {
    title: 'Stays with others',
    text: 'A shared boat passes to a co-owner, and your costs stay in its ledger under “Former member”. Your groups pass to another member.',
  },
];

export const FLOAT_PLAN_EFFECT =
  'Deleting your account ends an open float plan. Your shore contact is told that no alert will come.';
