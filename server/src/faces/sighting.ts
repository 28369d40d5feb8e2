/** What the models saw in one picture. */
export type Sighting =
  | { kind: 'unreadable' | 'noFace' | 'multipleFaces' }
  | {
      kind: 'face';
      descriptor: number[];
      /** In degrees, positive when the head is turned to its own left. */
      turn: number;
      widthPx: number;
    };
export type Face = Extract<Sighting, { kind: 'face' }>;
