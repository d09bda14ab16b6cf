import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {CameraView} from '../../src/services/CameraView';
import {DatePicker} from '../../src/services/DatePicker';
import {PdfView} from '../../src/services/PdfView';
import {disk} from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./fakeBlobUtil'));
jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: ({containerFormat = 'heic'}) => ({
    async capturePhotoToFile() {
      require('./fakeBlobUtil').disk.set('/tmp/photo', containerFormat);
      return {filePath: '/tmp/photo'};
    },
  }),
}));

test('a photo is a JPEG in permanent storage, where the default is HEIC too', async () => {
  const ref = createRef();
  render(<CameraView ref={ref} />);

  await ref.current.takePhoto();

  expect([...disk]).toEqual([
    [expect.stringMatching(/^\/documents\/uploads\/.+\/photo\.jpg$/), 'jpeg'],
  ]);
});

test('a closed date picker mounts nothing', () => {
  render(<DatePicker open={false} date={new Date()} />);

  expect(screen.toJSON()).toBeNull();
});

test('an open date picker is a modal for days', () => {
  render(<DatePicker open date={new Date()} />);

  expect(screen.root.props).toMatchObject({modal: true, mode: 'date'});
});

test('a loaded PDF reports only its page count', () => {
  const onLoad = jest.fn();
  render(<PdfView uri="file:///edital.pdf" onLoad={onLoad} />);

  screen.root.props.onLoadComplete(40, '/edital.pdf', {
    width: 595,
    height: 842,
  });

  expect(onLoad.mock.calls).toEqual([[40]]);
});
