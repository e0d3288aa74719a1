import { permissions } from 'react-native-webrtc';

export async function requestMicrophone(): Promise<boolean> {
  return (await permissions.request({ name: 'microphone' })) === true;
}

export async function isMicrophoneAllowed(): Promise<boolean> {
  return (await permissions.query({ name: 'microphone' })) === permissions.RESULT.GRANTED;
}
