import { z } from 'zod';

export const AGENT_PROTOCOLS = ['openai', 'counterfoil'] as const;

const agentSettingsSchema = z.object({
  protocol: z.enum(AGENT_PROTOCOLS),
  /** The URL that receives the input, or with `openai` the API's base URL. */
  endpoint: z.string(),
  /** Both models are used only with `openai`. Without a transcription model, that protocol reads no voice. */
  model: z.string(),
  transcriptionModel: z.string(),
});

/** Who reads what is sent to hosted reading. */
export const readerDescriptionSchema = z.object({
  /** Null if the Counterfoil server itself does. */
  providerName: z.string().nullable(),
  retentionDays: z.number(),
  inputKinds: z.array(z.string()),
});

export const readerSettingsSchema = z.object({
  agent: agentSettingsSchema.optional(),
  /** The hosted reader to which the user agreed. Undefined until the user has answered. */
  consent: z.union([readerDescriptionSchema, z.literal('declined')]).optional(),
});

export type AgentSettings = z.infer<typeof agentSettingsSchema>;
/** `key` is empty for an agent that needs none. */
export type AgentConnection = AgentSettings & { key: string };
export type ReaderDescription = z.infer<typeof readerDescriptionSchema>;
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export function findGrantedConsent({ consent }: ReaderSettings): ReaderDescription | undefined {
  return consent === 'declined' ? undefined : consent;
}
