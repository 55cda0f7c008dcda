export default {
  savedToday: 'Shranjeno ob {{time}}',
  savedEarlier: 'Shranjeno {{date}} ob {{time}}',
};
