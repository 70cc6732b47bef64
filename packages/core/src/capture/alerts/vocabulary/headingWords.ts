/** Normalized words of an alert's heading that are no name and change no meaning: "Online Refund", "Credit Alert". */
export const HEADING_WORDS: ReadonlySet<string> = new Set(
  `ach advice alert annual auto cash confirmation direct domestic external full instant internal internet issued local
  mobile monthly new notification online partial quarterly reward rewards
  اشعار تنبيه خارجيه داخلي داخليه سريع سريعه فوري فوريه لحظي لحظيه محلي محليه`.split(/\s+/),
);
