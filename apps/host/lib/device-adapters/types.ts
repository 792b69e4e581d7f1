import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

interface MapMarker extends Coordinates {
  id: string;
  title: string;
  isSelected?: boolean;
}

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  /** The first view contains this point, the markers and the pin. */
  center: Coordinates;
  markers?: readonly MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  pin?: Coordinates | null;
  /** Makes the pin movable, by a tap on the map or by dragging. */
  onPinChange?: (coordinates: Coordinates) => void;
  /** `false` turns off panning and zooming, for a map inside a scrolling screen. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  title: string;
  /** A wall-clock time without a time zone, as `YYYY-MM-DDTHH:mm`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Keeps the files of photos that wait in the edit queue, across restarts of the app. */
export interface PhotoStorage {
  saveFile: (fileName: string, sourceUri: string) => Promise<void>;
  readBase64: (fileName: string) => Promise<string>;
  getUri: (fileName: string) => Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}

/** The parts of the app that need a phone. The entry point passes them to the root component. */
export interface DeviceAdapters {
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photoStorage: PhotoStorage;
  openSettings: () => Promise<void>;
  /** How far a row must move, in points, before a drag starts. */
  dragActivationDistance: number;
}
