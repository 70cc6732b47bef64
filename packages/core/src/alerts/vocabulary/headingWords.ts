/** Words that an alert's heading capitalizes although they are no name: "Online Refund", "Credit Alert". */
export const HEADING_WORDS: ReadonlySet<string> = new Set(
  `ach advice alert annual auto cash confirmation direct domestic external full instant internal internet issued local
  mobile monthly new notification online partial quarterly reward rewards`.split(/\s+/),
);
