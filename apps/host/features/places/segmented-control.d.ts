import '@react-native-segmented-control/segmented-control';

declare module '@react-native-segmented-control/segmented-control' {
  /** Props of the Android implementation that the package's own types lack. */
  interface SegmentedControlProps {
    testIDS?: string[];
    accessibilityHintSeperator?: string;
  }
}
