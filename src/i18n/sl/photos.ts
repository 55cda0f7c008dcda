export default {
  add: 'Dodaj fotografijo',
  replace: 'Zamenjaj',
  remove: 'Odstrani fotografijo',
  uploading: 'Nalaganje',
  stillUploading: 'Fotografija se še nalaga. Poskusi znova čez trenutek.',
  tooLarge: 'Fotografija je prevelika. Izberi manjšo od {{limit}} MB.',
  pickerFailed:
    'Fotografije ni mogoče odpreti. Preveri, ali ima Korak dostop do fotografij, ali izberi drugo.',
};
