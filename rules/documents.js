export const DOCUMENT_TYPES = ['licence', 'registration', 'photo'];
export const DOCUMENT_NAMES = {
  licence: 'Driving licence',
  registration: 'Vehicle registration',
  photo: 'Profile photo',
};
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const EXPIRY_WARNING_DAYS = [30, 7, 1];
