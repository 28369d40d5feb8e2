export interface Brightness {
  available: boolean;
  /** Turns the screen to its brightest, and returns the way back. */
  raise(): () => void;
}
