export default {
  picker: {
    search: 'Search teachers',
    empty: 'No teachers found',
    emptyHint: 'Only teachers with a profile on Korak appear here. Try another name.',
  },
};
