/** `dismissed` is no failure. After `password`, the sensor is of no further use. */
export type Recognition = 'recognised' | 'failed' | 'dismissed' | 'password';

export interface Biometrics {
  isSetUp(): Promise<boolean>;
  recognise(labels: { prompt: string; cancel: string; password: string }): Promise<Recognition>;
}

/** Keeps the app's picture out of the app switcher, and returns the way to stop. */
export type ShieldSwitcher = () => () => void;
