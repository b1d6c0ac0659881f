import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

function convertPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

export const camera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: async () => Linking.openSettings(),
};
