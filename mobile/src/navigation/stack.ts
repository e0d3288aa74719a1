import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** For navigation from outside a component. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function useStackNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** `goBack` alone would close another screen if this one has already closed, as in a double tap. */
export function closeScreen(navigation: { isFocused(): boolean; goBack(): void }): void {
  if (navigation.isFocused()) navigation.goBack();
}
