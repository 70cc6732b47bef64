export interface AiPrompt {
  /** The same for every request. */
  instructions: string;
  text: string;
}

export interface AiProvider {
  /** Returns the name that users see before they consent, or undefined when no provider is set. */
  getName: () => string | undefined;
  /** Resolves to the model's reply. An expected failure is an `ApiError`: `aiTimeout`, `aiBusy` or `aiInvalidReply`. */
  completePrompt: (prompt: AiPrompt) => Promise<string>;
}
