export interface Mail {
  /** One address. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves to false when the operator has configured no mail server. Rejects when the delivery fails. */
  sendMail: (mail: Mail) => Promise<boolean>;
}
