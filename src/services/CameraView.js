import {useImperativeHandle} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import {storeForUpload} from './fileStorage';

const PHOTO_OPTIONS = {
  // The default on iOS is HEIC, which the vault refuses.
  containerFormat: 'jpeg',
  // About 220 dpi for an A4 page.
  targetResolution: CommonResolutions.QHD_4_3,
};

/** @param {import('./ServicesContext').CameraViewProps} props */
export function CameraView({ref, onError, style}) {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return storeForUpload(filePath, {
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      });
    },
  }));

  return (
    <Camera
      device="back"
      isActive
      enableNativeTapToFocusGesture
      // The sensor's orientation is arbitrary while the phone is flat over a page.
      orientationSource="interface"
      outputs={[photoOutput]}
      onError={onError}
      style={style}
    />
  );
}
