import { Camera, CameraView } from 'expo-camera';

export const camera = {
  CameraView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
