export default {
  unknownCity: 'We don’t operate in that city.',
  nameNeedsPassword: 'A new name needs your password.',
  identifier: {
    incomplete: 'Enter a full phone number or email.',
    ambiguous: 'Start the number with + and its country code.',
  },
  file: {
    missingLicence: 'Add your driving licence.',
    missingRegistration: 'Add your vehicle registration.',
    missingPhoto: 'Add your profile photo.',
    photoType: 'Your photo must be a JPEG or PNG image.',
    type: 'That file isn’t a JPEG, PNG or PDF.',
    tooWide: 'That image is too wide. Crop it to the document, or take a photo.',
    pdfPassword: 'That PDF needs a password to open. Send a copy without one, or a photo.',
  },
};
