import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoViewProps {
  streamUrl: string;
  objectFit: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
}

/** The scanner requests the camera permission when it mounts. */
export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  onScan(text: string): void;
  onError(reason: 'permissionDenied' | 'unavailable'): void;
  style?: StyleProp<ViewStyle>;
}

/** A modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A wall-clock value with no timezone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface NativeViews {
  VideoView: ComponentType<VideoViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
