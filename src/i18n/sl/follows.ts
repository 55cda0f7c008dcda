export default {
  follow: 'Spremljaj',
  following: 'Spremljaš',
  followName: 'Spremljaj: {{name}}',
  pendingFollow: 'Spremljanje se vklopi takoj po prijavi.',
  pendingUnfollow: 'Spremljanje se izklopi takoj po prijavi.',
};
