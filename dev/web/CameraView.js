import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import {storeLocalFile} from './fileStorage';

const WIDTH = 900;
const HEIGHT = 1600;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function drawSampleDocument(context) {
  context.fillStyle = '#3B3630';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#F6F4EE';
  context.fillRect(160, 360, 580, 820);
  context.fillStyle = '#33383F';
  context.font = 'bold 34px serif';
  context.textAlign = 'center';
  context.fillText('CERTIDÃO NEGATIVA', WIDTH / 2, 470);
  context.fillStyle = '#B9BCC0';
  for (let lineIndex = 0; lineIndex < 15; lineIndex += 1) {
    const lineWidth = lineIndex % 5 === 4 ? 260 : 460;
    context.fillRect(220, 540 + lineIndex * 38, lineWidth, 10);
  }
}

/** Shows and photographs a drawn certificate, so that no webcam is needed. */
export function CameraView({ref, style}) {
  const canvasRef = useRef(null);

  useEffect(() => drawSampleDocument(canvasRef.current.getContext('2d')), []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blob = await new Promise(resolve =>
        canvasRef.current.toBlob(resolve, 'image/jpeg'),
      );
      return storeLocalFile(blob, 'photo.jpg');
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={WIDTH}
        height={HEIGHT}
        style={CANVAS_STYLE}
      />
    </View>
  );
}
