import type { PersistedState } from '../preferences/preferences';
import type { AgentConnection, AgentSettings, ReaderDescription, ReaderSettings } from './readerSettings';

export type ReaderInput = { kind: 'photo' | 'voice'; bytes: Uint8Array } | { kind: 'text'; text: string };

export interface ReadRequest {
  input: ReaderInput;
  /** The local date of capture. */
  date: string;
  /** A BCP 47 language tag. */
  locale: string;
  signal: AbortSignal;
}

/** A reader's output, which is untrusted until `parseReaderAnswer` has validated it. */
export type ReaderAnswer = Record<string, unknown>;

/** Every method rejects with an AppError `capture.*`. */
export interface HostedReader {
  fetchDescription(): Promise<ReaderDescription>;
  readInput(request: ReadRequest): Promise<ReaderAnswer>;
}

export interface AgentReader {
  /** Adds the key from the secure store to `agent`. */
  loadConnection(agent: AgentSettings): Promise<AgentConnection>;
  saveConnection(connection: AgentConnection): Promise<void>;
  removeConnection(): Promise<void>;
  /** Rejects with an AppError `capture.*`, which holds neither the key nor any text of the response. */
  readInput(connection: AgentConnection, request: ReadRequest): Promise<ReaderAnswer>;
}

export interface CaptureServices {
  agentReader: AgentReader;
  hostedReader: HostedReader;
  readerSettings: PersistedState<ReaderSettings>;
}
