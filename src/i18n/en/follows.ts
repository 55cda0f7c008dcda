export default {
  follow: 'Follow',
  following: 'Following',
  followName: 'Follow {{name}}',
  pendingFollow: "You'll follow this once you're signed in.",
  pendingUnfollow: "You'll stop following this once you're signed in.",
};
