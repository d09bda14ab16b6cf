import Share from 'react-native-share';

/** @type {import('./ServicesContext').ShareService} */
export const share = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },
  async shareFile(file) {
    await Share.open({url: file.uri, type: file.mimeType, failOnCancel: false});
  },
};
