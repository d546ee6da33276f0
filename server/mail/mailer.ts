export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that users' words stay text. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
