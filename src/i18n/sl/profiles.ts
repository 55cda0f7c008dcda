export default {
  picker: {
    search: 'Poišči učitelje',
    empty: 'Ni najdenih učiteljev',
    emptyHint: 'Tu so samo učitelji s profilom v aplikaciji Korak. Poskusi z drugim imenom.',
  },
};
