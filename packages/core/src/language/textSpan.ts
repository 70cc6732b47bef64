/** A range of UTF-16 indexes in a text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}
