import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { createElement } from './systemDialog.js';

// expo-camera's web build downloads a QR reader from a CDN, so this uses the webcam directly.

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
let permission = 'undetermined';

function openWebcam() {
  return navigator.mediaDevices.getUserMedia({ video: true });
}

function closeWebcam(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

function CameraView({ ref, onCameraReady, onMountError }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(onMountError);

  useEffect(() => {
    const video = videoRef.current;
    const opening = openWebcam().then((stream) => (video.srcObject = stream), reportError);
    return () => opening.then(closeWebcam);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const { videoWidth: width, videoHeight: height } = videoRef.current;
      const canvas = createElement('canvas', { width, height });
      canvas.getContext('2d').drawImage(videoRef.current, 0, 0);
      return { uri: canvas.toDataURL('image/jpeg'), width, height };
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onCameraReady}
      style={VIDEO_STYLE}
    />
  );
}

export const camera = {
  CameraView,
  getPermission: async () => permission,

  async requestPermission() {
    const stream = await openWebcam().catch(() => null);
    closeWebcam(stream);
    permission = stream ? 'granted' : 'denied';
    return permission;
  },
};
