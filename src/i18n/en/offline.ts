export default {
  savedToday: 'Saved at {{time}}',
  savedEarlier: 'Saved {{date}} at {{time}}',
};
