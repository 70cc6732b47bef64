export interface Analytics {
  /** `screenName` is a route name. There is no parameter for properties, so no amount or text can be reported. */
  trackScreenView: (screenName: string) => void;
}
