export default {
  add: 'Add a photo',
  replace: 'Replace',
  remove: 'Remove photo',
  uploading: 'Uploading',
  stillUploading: 'The photo is still uploading. Try again in a moment.',
  tooLarge: 'This photo is too large. Choose one under {{limit}} MB.',
  pickerFailed:
    "We couldn't open this photo. Check that Korak may use your photos, or choose another.",
};
